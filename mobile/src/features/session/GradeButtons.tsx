import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { RaisedPressable } from '@/components/RaisedPressable';
import { GRADES, type Card, type Grade } from '@/domain/scheduling/card';
import { previewInterval } from '@/domain/scheduling/scheduleCard';
import { useStores } from '@/stores/AppContext';
import { TONES } from '@/theme/tones';

import { formatInterval } from '../formatting/formatText';
import { GRADE_STYLES } from '../wordCard/gradeStyles';

interface GradeButtonsProps {
  card: Card;
  onGrade(grade: Grade): void;
}

export function GradeButtons({ card, onGrade }: GradeButtonsProps): ReactElement {
  const now = useStores().progressStore.getState().getNow();
  return (
    <View className="flex-row gap-2">
      {GRADES.map((grade) => {
        const { label, tone } = GRADE_STYLES[grade];
        const { outlineClassName, textColor } = TONES[tone];
        const interval = formatInterval(previewInterval(card, grade, now));
        return (
          <RaisedPressable
            key={grade}
            accessibilityLabel={`${label}, next in ${interval}`}
            onPress={() => onGrade(grade)}
            className="min-h-16 flex-1"
            faceClassName={`justify-center rounded-tile py-1.5 ${outlineClassName}`}
          >
            <View className="mx-1">
              <FittedText isCompact weight="heavy" color={textColor} className="text-center">
                {label}
              </FittedText>
              <FittedText isCompact variant="small" color={textColor} className="text-center">
                {interval}
              </FittedText>
            </View>
          </RaisedPressable>
        );
      })}
    </View>
  );
}
