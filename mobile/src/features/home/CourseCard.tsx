import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { findLesson } from '@/content/lessons';
import { LESSON_COUNT } from '@/domain/course/lessonProgress';
import { TONES } from '@/theme/tones';
import { useColors } from '@/theme/useColors';

interface CourseCardProps {
  completedCount: number;
  /** The course is the learner's next step. */
  isEmphasized: boolean;
}

export function CourseCard({ completedCount, isEmphasized }: CourseCardProps): ReactElement {
  const colors = useColors();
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
      <CircularProgress
        size={62}
        width={7}
        rotation={0}
        lineCap={completedCount > 0 ? 'round' : 'butt'}
        fill={(100 * completedCount) / LESSON_COUNT}
        tintColor={nextLesson ? colors.brand : colors.success}
        backgroundColor={colors.border}
      >
        {() => (
          <AppText weight="heavy" allowFontScaling={false}>
            {completedCount}/{LESSON_COUNT}
          </AppText>
        )}
      </CircularProgress>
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
