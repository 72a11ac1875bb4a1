import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { RaisedPressable } from '@/components/RaisedPressable';
import { findLesson } from '@/content/lessons';
import { LESSON_COUNT } from '@/domain/course/lessonProgress';
import { TONES } from '@/theme/tones';

interface CourseCardProps {
  completedCount: number;
  /** The course is the learner's next step. */
  isEmphasized: boolean;
}

export function CourseCard({ completedCount, isEmphasized }: CourseCardProps): ReactElement {
  const nextLesson = findLesson(completedCount + 1);
  const title = nextLesson ? 'Continue course' : 'Alphabet complete';
  const subtitle = nextLesson
    ? `Lesson ${nextLesson.id} · ${nextLesson.title}`
    : 'Revisit a lesson';
  const borderClassName = isEmphasized
    ? 'bg-surface border-success'
    : TONES.neutral.outlineClassName;
  return (
    <RaisedPressable
      accessibilityLabel={`${title}. ${subtitle}. ${completedCount} of ${LESSON_COUNT} lessons done`}
      onPress={() => router.navigate(nextLesson ? `/lesson/${nextLesson.id}` : '/course')}
      faceClassName={`flex-row items-center gap-3.5 rounded-card p-4 ${borderClassName}`}
    >
      <ProgressRing
        size={62}
        fraction={completedCount / LESSON_COUNT}
        label={`${completedCount}/${LESSON_COUNT}`}
        color={nextLesson ? 'brand' : 'success'}
      />
      <View className="flex-1">
        <AppText isCompact variant="label" weight="heavy">
          {title}
        </AppText>
        <AppText isCompact variant="caption" color="muted">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-right" size={16} />
    </RaisedPressable>
  );
}
