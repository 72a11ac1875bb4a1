export { WordsScreen as default } from '@/features/words/browse/WordsScreen';
