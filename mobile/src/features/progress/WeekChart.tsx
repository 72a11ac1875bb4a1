import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/FittedText';
import type { DayValue } from '@/domain/statistics/summarizeCards';
import type { StudyDay } from '@/domain/time/studyDay';
import { useServices } from '@/stores/AppContext';
import { TONES, type Tone } from '@/theme/tones';

import { formatCount } from '../formatting/formatText';
import { formatDayName } from './formatDayName';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 84;
/** A small maximum does not fill the chart. */
const MIN_AXIS_MAXIMUM = 10;

interface WeekChartProps {
  days: readonly DayValue[];
  today: StudyDay;
  /** The singular noun of the values, for screen readers. */
  unit: string;
  tone: Tone;
}

/** One labelled bar for each day. */
export function WeekChart({ days, today, unit, tone }: WeekChartProps): ReactElement {
  const { locale } = useServices();
  const axisMaximum = Math.max(MIN_AXIS_MAXIMUM, ...days.map((day) => day.value));
  return (
    <View className="-mx-1 flex-row items-end">
      {days.map(({ studyDay, value }) => {
        const isToday = studyDay === today;
        const height = MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * value) / axisMaximum;
        return (
          <View
            key={studyDay}
            accessible
            role="img"
            accessibilityLabel={`${formatDayName(studyDay, today, 'weekday', locale)}: ${formatCount(value, unit)}`}
            className="flex-1 items-center gap-1"
          >
            <FittedText
              size={13}
              weight="heavy"
              color={value > 0 ? 'ink' : 'muted'}
              className="text-center"
              isCompact
            >
              {value}
            </FittedText>
            <View
              className={`w-2/3 max-w-10 rounded-lg ${TONES[value > 0 ? tone : 'neutral'].fillClassName}`}
              style={{ height }}
            />
            {/* The fixed height keeps the bars on one baseline when a name shrinks. */}
            <View className="h-6 justify-center self-stretch">
              <FittedText
                variant="small"
                weight={isToday ? 'heavy' : 'medium'}
                color={isToday ? TONES[tone].textColor : 'muted'}
                className="text-center"
                isCompact
              >
                {formatDayName(studyDay, today, 'weekdayShort', locale)}
              </FittedText>
            </View>
          </View>
        );
      })}
    </View>
  );
}
