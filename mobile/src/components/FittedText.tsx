import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** One line that shrinks to the width of its column, such as a figure of any length. */
export function FittedText(textProps: AppTextProps): ReactElement {
  return (
    <View className="self-stretch">
      <AppText numberOfLines={1} adjustsFontSizeToFit {...textProps} />
    </View>
  );
}
