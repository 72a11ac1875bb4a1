import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { useContentWidth } from '@/components/useContentWidth';

const MAX_FONT_SIZE = 72;
const PANEL_PADDING = 40;

interface HeadwordProps {
  spelling: string;
}

/** The spelling, as large as fits on one line inside a panel. A block is about 1 em wide. */
export function Headword({ spelling }: HeadwordProps): ReactElement {
  const availableWidth = useContentWidth() - PANEL_PADDING;
  const size = Math.min(MAX_FONT_SIZE, Math.floor(availableWidth / spelling.length));
  return (
    <AppText isKorean role="heading" allowFontScaling={false} weight="bold" size={size}>
      {spelling}
    </AppText>
  );
}
