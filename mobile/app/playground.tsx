export { PlaygroundScreen as default } from '@/features/letters/PlaygroundScreen';
