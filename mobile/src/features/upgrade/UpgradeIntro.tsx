import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TileFan } from '@/components/TileFan';

/** Below this window height in points, the decoration would push the plans out of view. */
const MIN_DECORATED_HEIGHT = 740;

const BENEFITS = [
  'Every word, TOPIK 1 to 6',
  'Reviews timed to your memory',
  'The alphabet course stays free',
];

interface UpgradeIntroProps {
  title: string;
  hasBenefits: boolean;
}

export function UpgradeIntro({ title, hasBenefits }: UpgradeIntroProps): ReactElement {
  const isTall = useWindowDimensions().height >= MIN_DECORATED_HEIGHT;
  return (
    <View className="grow items-center justify-center gap-3 pb-1">
      {isTall && <TileFan glyphs="한국어" />}
      <AppText
        isCompact
        role="heading"
        variant={isTall ? 'title' : 'heading'}
        className="text-center"
      >
        {title}
      </AppText>
      {hasBenefits && (
        <View className="max-w-full gap-1.5">
          {BENEFITS.map((benefit) => (
            <View key={benefit} className="flex-row items-center gap-2.5">
              <Icon name="check" size={15} color="success-text" />
              <AppText isCompact className="shrink">
                {benefit}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
