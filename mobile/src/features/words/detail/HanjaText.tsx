import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/AppText';

/** Uses the system font, because the bundled one has no hanja. */
export function HanjaText(textProps: Omit<AppTextProps, 'style' | 'weight'>): ReactElement {
  return <AppText isKorean style={{ fontFamily: 'System' }} {...textProps} />;
}
