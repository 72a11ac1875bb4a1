import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Tile } from '@/components/Tile';
import type { Lesson } from '@/domain/course/lesson';
import type { LessonProgress, LessonState } from '@/domain/course/lessonProgress';
import { TONES } from '@/theme/tones';

import { formatPercent } from '../formatting/formatText';

const STATE_STYLES = {
  locked: { tone: 'neutral', titleColor: 'muted', faceClassName: 'bg-background border-border' },
  available: { tone: 'brand', titleColor: 'ink', faceClassName: 'bg-surface border-brand' },
  completed: { tone: 'success', titleColor: 'ink', faceClassName: TONES.neutral.outlineClassName },
} as const;

function LessonStatus({ state }: { state: LessonState }): ReactElement {
  switch (state) {
    case 'locked':
      return <Icon name="lock" />;
    case 'available':
      return (
        <View className="rounded-full border-b-edge border-success-edge bg-success px-4 py-2">
          <AppText variant="caption" weight="heavy" color="on-fill" isCompact>
            Start
          </AppText>
        </View>
      );
    case 'completed':
      return <Icon name="circle-check" size={22} color="success-text" />;
  }
}

interface LessonRowProps {
  lesson: Lesson;
  progress: LessonProgress;
}

export function LessonRow({ lesson, progress }: LessonRowProps): ReactElement {
  const { state, bestScore } = progress;
  const { tone, titleColor, faceClassName } = STATE_STYLES[state];
  const scoreLabel = bestScore > 0 ? `, best score ${formatPercent(bestScore)}` : '';
  return (
    <RaisedPressable
      accessibilityLabel={`Lesson ${lesson.id}, ${lesson.title}, ${state}${scoreLabel}`}
      accessibilityHint={state === 'completed' ? 'Replays the lesson' : undefined}
      disabled={state === 'locked'}
      onPress={() => router.navigate(`/lesson/${lesson.id}`)}
      faceClassName={`flex-row items-center gap-3 rounded-card p-3 ${faceClassName}`}
    >
      <View className={state === 'locked' ? 'opacity-60' : ''}>
        <Tile glyph={lesson.tileGlyph} size={58} tone={tone} />
      </View>
      {/* On a narrow screen "Start" wraps under the text. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
        <View className="w-32 grow">
          <AppText isCompact variant="label" weight="heavy" color={titleColor}>
            {lesson.title}
          </AppText>
          <AppText isCompact variant="caption" color="muted">
            {lesson.subtitle}
          </AppText>
          {bestScore > 0 && (
            <AppText
              isCompact
              variant="small"
              weight="bold"
              color={state === 'completed' ? 'success-text' : 'brand-text'}
            >
              Best {formatPercent(bestScore)}
            </AppText>
          )}
        </View>
        <View className="min-w-8 items-center">
          <LessonStatus state={state} />
        </View>
      </View>
    </RaisedPressable>
  );
}
