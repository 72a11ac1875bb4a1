import { FONT_FAMILIES } from './tokens';

export const FONT_ASSETS: Record<string, number> = {
  [FONT_FAMILIES.medium]: require('../../assets/fonts/Pretendard-Medium.otf'),
  [FONT_FAMILIES.bold]: require('../../assets/fonts/Pretendard-Bold.otf'),
  [FONT_FAMILIES.heavy]: require('../../assets/fonts/Pretendard-ExtraBold.otf'),
};
