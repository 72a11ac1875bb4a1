import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '@/theme/useColors';

interface SpinnerProps {
  accessibilityLabel: string;
}

export function Spinner({ accessibilityLabel }: SpinnerProps): ReactElement {
  const color = useColors()['brand-text'];
  return (
    <View className="items-center py-6">
      <ActivityIndicator accessible accessibilityLabel={accessibilityLabel} color={color} />
    </View>
  );
}
