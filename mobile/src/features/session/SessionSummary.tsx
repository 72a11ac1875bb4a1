import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Footer } from '@/components/Footer';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { StatTile } from '@/components/StatTile';
import { TextButton } from '@/components/TextButton';
import { TileFan } from '@/components/TileFan';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getWord } from '@/content/words';
import { GRADES } from '@/domain/scheduling/card';
import type { Session } from '@/domain/session/session';
import { getCurrentStreak } from '@/domain/statistics/streak';
import { useServices } from '@/stores/AppContext';
import { useProgress } from '@/stores/useProgress';

import { formatDuration, formatNumber } from '../formatting/formatText';
import { navigateHome } from '../shell/navigation';
import { GRADE_STYLES } from '../wordCard/gradeStyles';
import { describeNextReview } from './describeNextReview';
import { useSessionAccess } from './useSessionAccess';

interface SessionSummaryProps {
  session: Session;
  onUndo(): void;
}

function NewWordList({ wordIds }: { wordIds: readonly string[] }): ReactElement {
  return (
    <Panel className="gap-2 p-4">
      <AppText role="heading" variant="label">
        Words you met
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {wordIds.map((wordId) => (
          <View key={wordId} className="rounded-xl bg-brand-tint px-3 py-1.5">
            <AppText isKorean variant="label" color="brand-text">
              {getWord(wordId).spelling}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

export function SessionSummary({ session, onUndo }: SessionSummaryProps): ReactElement {
  const { haptics, locale } = useServices();
  const { progress, now } = useProgress();
  const isLocked = useSessionAccess() === 'locked';
  const { record, gradeCounts, knownCount, newWordIds, durationMs } = session;
  const streakDayCount = getCurrentStreak(progress.dailyTotals, now.studyDay);

  useEffect(() => haptics.playHaptic('success'), [haptics]);
  useAnnouncement('Session complete. Well done!');

  return (
    <Screen
      footer={
        <DoubleTapGuard>
          <Footer>
            <Button label="Back to Home" onPress={navigateHome} />
          </Footer>
        </DoubleTapGuard>
      }
    >
      <View className="min-h-target flex-row justify-end">
        {session.undo && <TextButton label="Undo" icon="rotate-left" onPress={onUndo} />}
      </View>
      <View className="grow items-center justify-center gap-2">
        <TileFan glyphs="잘했어" />
        <AppText role="heading" variant="display" className="mt-2 text-center">
          Well done!
        </AppText>
        <AppText color="muted" className="text-center">
          {describeNextReview(progress.cards, now, locale)}
        </AppText>
        {streakDayCount > 0 && (
          <Badge tone="warning" icon="fire" label={`${formatNumber(streakDayCount)}-day streak`} />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <StatTile icon="layer-group" tone="brand" label="Cards" value={`${record.reviews}`} />
        <StatTile icon="seedling" tone="success" label="New" value={`${record.newCards}`} />
        <StatTile icon="clock" tone="vowel" label="Time" value={formatDuration(durationMs)} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        {GRADES.filter((grade) => gradeCounts[grade] > 0).map((grade) => (
          <Badge
            key={grade}
            tone={GRADE_STYLES[grade].tone}
            label={`${GRADE_STYLES[grade].label} ${gradeCounts[grade]}`}
          />
        ))}
        {knownCount > 0 && <Badge tone="vowel" label={`Already known ${knownCount}`} />}
      </View>
      {newWordIds.length > 0 && <NewWordList wordIds={newWordIds} />}
      {isLocked && record.isFree && (
        <Notice
          icon="gift"
          title="That was your free session"
          message="Your progress is kept. Upgrade to review these words and meet new ones."
        >
          <TextButton
            label="See plans"
            className="-mb-2 self-start"
            onPress={() => router.navigate('/upgrade')}
          />
        </Notice>
      )}
    </Screen>
  );
}
