export { GuideIndexScreen as default } from '@/features/guide/GuideIndexScreen';
