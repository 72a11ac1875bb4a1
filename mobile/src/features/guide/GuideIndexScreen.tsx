import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LetterText } from '@/components/LetterText';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Screen } from '@/components/Screen';
import { TitleHeader } from '@/components/TitleHeader';
import { SOUND_RULE_IDS, type SoundRuleId } from '@/domain/pronunciation/soundChange';
import { SOUND_GUIDE } from '@/domain/pronunciation/soundGuide';

import { navigateBack } from '../shell/navigation';
import { openGuidePage } from './openGuidePage';

interface RuleCardProps {
  ruleId: SoundRuleId;
}

function RuleCard({ ruleId }: RuleCardProps): ReactElement {
  const { title, summary, example } = SOUND_GUIDE[ruleId];
  return (
    <RaisedPressable
      accessibilityLabel={title}
      accessibilityHint={summary}
      onPress={() => openGuidePage(ruleId)}
      faceClassName="flex-row items-center gap-3 rounded-card border-border bg-surface p-3"
    >
      <View className="min-h-16 w-[76px] items-center justify-center rounded-2xl bg-brand-tint">
        <AppText isKorean allowFontScaling={false} variant="label">
          {example.spelling}
        </AppText>
        <AppText
          isKorean
          allowFontScaling={false}
          variant="caption"
          weight="bold"
          color="brand-text"
        >
          [{example.spokenForm}]
        </AppText>
      </View>
      <View className="flex-1">
        <AppText isCompact variant="label" weight="heavy">
          {title}
        </AppText>
        <LetterText isCompact variant="caption" color="muted">
          {summary}
        </LetterText>
      </View>
      <Icon name="chevron-right" size={14} />
    </RaisedPressable>
  );
}

export function GuideIndexScreen(): ReactElement {
  return (
    <Screen header={<TitleHeader title="Sound guide" onBack={navigateBack} />}>
      <AppText color="muted">
        Korean is not always said as it is spelled. These patterns explain most of the difference.
      </AppText>
      <View className="gap-2.5">
        {SOUND_RULE_IDS.map((ruleId) => (
          <RuleCard key={ruleId} ruleId={ruleId} />
        ))}
      </View>
    </Screen>
  );
}
