import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomPadding } from './Screen';

/** Holds a screen's main action within reach of a thumb. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="gap-2.5 px-5 pt-2" style={{ paddingBottom: useBottomPadding() }}>
      {children}
    </View>
  );
}
