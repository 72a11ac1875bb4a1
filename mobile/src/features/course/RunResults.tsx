import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Footer } from '@/components/Footer';
import { IconBadge } from '@/components/IconBadge';
import { LetterText } from '@/components/LetterText';
import { Screen } from '@/components/Screen';
import { StatTile } from '@/components/StatTile';
import { TileFan } from '@/components/TileFan';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getScore } from '@/domain/course/lessonRun';
import { useServices } from '@/stores/AppContext';

import { formatDuration, formatPercent } from '../formatting/formatText';
import { ItemRow } from './ItemRow';
import { navigateToCourse } from './navigateToCourse';
import type { RunController } from './useLessonRun';

interface RunResultsProps {
  controller: RunController;
  isSuccess: boolean;
  title: string;
  message: string;
  /** Without one, "Back to course" is the main action. */
  action?: { label: string; onPress(): void };
}

export function RunResults({
  controller,
  isSuccess,
  title,
  message,
  action,
}: RunResultsProps): ReactElement {
  const { haptics } = useServices();
  const { run, durationMs } = controller;
  useAnnouncement(`${title} ${message}`);

  useEffect(() => {
    if (isSuccess) {
      haptics.playHaptic('success');
    }
  }, [haptics, isSuccess]);

  const footer = (
    <DoubleTapGuard>
      <Footer>
        {action && <Button {...action} />}
        <Button
          label="Back to course"
          variant={action ? 'secondary' : 'primary'}
          onPress={navigateToCourse}
        />
      </Footer>
    </DoubleTapGuard>
  );

  return (
    <Screen footer={footer}>
      <View className="grow items-center justify-center gap-1 pt-6">
        {isSuccess ? (
          <TileFan glyphs="잘했어" />
        ) : (
          <IconBadge icon="rotate-right" tone="warning" size={64} />
        )}
        <AppText role="heading" variant="title" className="mt-2 text-center">
          {title}
        </AppText>
        <LetterText color="muted" className="text-center">
          {message}
        </LetterText>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <StatTile
          icon="star"
          tone="warning"
          label={`${run.correctCount} of ${run.gradedCount} correct`}
          value={formatPercent(getScore(run))}
        />
        <StatTile icon="clock" tone="vowel" label="Time" value={formatDuration(durationMs)} />
      </View>
      {run.missedSteps.length > 0 && (
        <View className="gap-2.5">
          <AppText role="heading" variant="label">
            Worth another look
          </AppText>
          {run.missedSteps.map((step, index) => (
            <ItemRow key={index} item={step} />
          ))}
        </View>
      )}
    </Screen>
  );
}
