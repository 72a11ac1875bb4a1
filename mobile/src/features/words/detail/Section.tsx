import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View className="mt-2 gap-2.5">
      <AppText role="heading" variant="heading" className="px-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
