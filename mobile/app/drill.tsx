export { DrillScreen as default } from '@/features/course/DrillScreen';
