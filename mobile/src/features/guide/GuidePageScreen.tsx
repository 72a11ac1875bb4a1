import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { LetterText } from '@/components/LetterText';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { TitleHeader } from '@/components/TitleHeader';
import { useChangeAnnouncement } from '@/components/useAnnouncement';
import { SOUND_RULE_IDS, type SoundRuleId } from '@/domain/pronunciation/soundChange';
import { SOUND_GUIDE, type SoundPattern } from '@/domain/pronunciation/soundGuide';

import { useStopAudioOnBlur } from '../audio/audioHooks';
import { PlayButton } from '../audio/PlayButton';
import { VoiceHint } from '../audio/VoiceHint';
import { navigateBack } from '../shell/navigation';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { SpokenForm } from '../wordCard/SpokenForm';
import { ExampleWords } from './ExampleWords';

const EXAMPLE_SIZE = 32;
const PATTERN_SIZE = 24;

function PatternRow({ spelled, spoken }: SoundPattern): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={`${spelled} is said ${spoken}`}
      className="flex-row items-center gap-2"
    >
      <AppText isCompact isKorean weight="bold" size={PATTERN_SIZE} className="flex-1 text-right">
        {spelled}
      </AppText>
      <Icon name="arrow-right" size={14} />
      <AppText
        isCompact
        isKorean
        weight="bold"
        size={PATTERN_SIZE}
        color="brand-text"
        className="flex-1"
      >
        {spoken}
      </AppText>
    </View>
  );
}

interface GuidePageProps {
  ruleId: SoundRuleId;
}

function GuidePage({ ruleId }: GuidePageProps): ReactElement {
  const { title, summary, paragraphs, patterns, example } = SOUND_GUIDE[ruleId];
  const nextRuleId = SOUND_RULE_IDS[SOUND_RULE_IDS.indexOf(ruleId) + 1];
  const utterance = { spokenText: example.spokenForm };
  useStopAudioOnBlur();
  return (
    <Screen header={<TitleHeader title={title} onBack={navigateBack} />}>
      <LetterText variant="label">{summary}</LetterText>
      <Panel className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2.5">
              <AppText isKorean weight="bold" size={EXAMPLE_SIZE}>
                {example.spelling}
              </AppText>
              <SpokenForm word={example} size={EXAMPLE_SIZE} />
            </View>
            <AppText color="muted">{example.meaning}</AppText>
          </View>
          <PlayButton utterance={utterance} accessibilityLabel={`Play ${example.spelling}`} />
        </View>
        <View className="gap-1 rounded-tile bg-brand-tint px-2 py-3">
          {patterns.map((pattern) => (
            <PatternRow key={pattern.spelled} {...pattern} />
          ))}
        </View>
      </Panel>
      <VoiceHint utterance={utterance} />
      {paragraphs.map((paragraph) => (
        <LetterText key={paragraph}>{paragraph}</LetterText>
      ))}
      <ExampleWords ruleId={ruleId} />
      {nextRuleId && (
        <Button
          variant="secondary"
          label={`Next: ${SOUND_GUIDE[nextRuleId].title}`}
          onPress={() => router.setParams({ ruleId: nextRuleId })}
        />
      )}
    </Screen>
  );
}

export function GuidePageScreen(): ReactElement {
  const params = useLocalSearchParams<{ ruleId: string }>();
  const ruleId = SOUND_RULE_IDS.find((candidate) => candidate === params.ruleId);
  // "Next" replaces the page without a navigation, which a screen reader would not notice.
  useChangeAnnouncement(ruleId ? SOUND_GUIDE[ruleId].title : '');
  return ruleId ? <GuidePage key={ruleId} ruleId={ruleId} /> : <NotFoundScreen />;
}
