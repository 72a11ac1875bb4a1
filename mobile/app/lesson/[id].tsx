export { LessonScreen as default } from '@/features/course/LessonScreen';
