import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Panel } from './Panel';

interface RowGroupProps extends PropsWithChildren {
  title?: string;
}

/** A titled card of `Row` and `SwitchRow` elements, which may be nested in other components. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText
          role="heading"
          variant="caption"
          weight="heavy"
          color="muted"
          className="px-2 pt-2"
        >
          {title}
        </AppText>
      )}
      <Panel className="overflow-hidden">
        {/* Each row draws a separator above itself. The negative margin clips the first one. */}
        <View className="-mt-px">{children}</View>
      </Panel>
    </View>
  );
}
