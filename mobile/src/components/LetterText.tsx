import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILIES, FONT_SIZES } from '@/theme/tokens';

import { AppText, type AppTextProps } from './AppText';

/** The largest ratio that still fits the line height of the surrounding text. */
const LETTER_SIZE_RATIO = 1.25;

interface LetterTextProps extends Omit<AppTextProps, 'size' | 'children'> {
  children: string;
}

/** A sentence about Korean letters. It enlarges them, because the font draws a lone letter small. */
export function LetterText({ children, ...textProps }: LetterTextProps): ReactElement {
  const letterStyle = {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: FONT_SIZES[textProps.variant ?? 'body'] * LETTER_SIZE_RATIO,
  };
  // Splitting on a capturing group puts the matches at the odd indexes.
  const parts = children.split(/([ㄱ-ㅣ]+)/);
  return (
    <AppText {...textProps}>
      {parts.map((part, index) =>
        index % 2 === 1 ? (
          <Text key={index} style={letterStyle}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}
