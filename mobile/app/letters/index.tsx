export { LetterChartScreen as default } from '@/features/letters/LetterChartScreen';
