export { WordDetailScreen as default } from '@/features/words/detail/WordDetailScreen';
