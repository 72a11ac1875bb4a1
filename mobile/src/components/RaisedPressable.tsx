import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type ViewStyle } from 'react-native';

import { BORDER_WIDTHS } from '@/theme/tokens';

const RESTING_STYLE: ViewStyle = { marginTop: 0, borderBottomWidth: BORDER_WIDTHS.edge };
const PRESSED_STYLE: ViewStyle = {
  marginTop: BORDER_WIDTHS.edge - BORDER_WIDTHS.side,
  borderBottomWidth: BORDER_WIDTHS.side,
};

export interface RaisedPressableProps extends Omit<PressableProps, 'children' | 'style'> {
  accessibilityLabel: string;
  /** Colours, radius and padding. Size and position belong in `className` or `style`. */
  faceClassName: string;
  style?: ViewStyle;
  children: ReactNode;
}

/** A bordered surface whose thick bottom edge compresses when pressed, at a constant height. */
export function RaisedPressable({
  faceClassName,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  return (
    <Pressable role="button" {...pressableProps}>
      {({ pressed }) => (
        <View
          className={`grow border-x-2 border-t-2 ${faceClassName}`}
          style={pressed ? PRESSED_STYLE : RESTING_STYLE}
        >
          {children}
        </View>
      )}
    </Pressable>
  );
}
