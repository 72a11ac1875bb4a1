import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import {
  DAYS_PER_WEEK,
  getWeekStart,
  listStudyDays,
  type CalendarDay,
  type CalendarMonth,
} from '@/domain/statistics/calendar';
import type { StudyDay } from '@/domain/time/studyDay';
import { useServices } from '@/stores/AppContext';

import { formatStudyDay } from '../formatting/formatDates';
import { DAY_STYLES } from './dayStyles';
import { formatDayName } from './formatDayName';

function DayCell({ day, today }: { day: CalendarDay; today: StudyDay }): ReactElement {
  const { locale } = useServices();
  const { description, className, textColor } = DAY_STYLES[day.status];
  const isStudied = day.status === 'studied';
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${formatDayName(day.studyDay, today, 'monthAndDay', locale)}: ${description}`}
      className={`h-10 items-center justify-center rounded-lg ${className}`}
    >
      <AppText
        variant="caption"
        weight={isStudied || day.studyDay === today ? 'heavy' : 'medium'}
        color={textColor}
        isCompact
      >
        {day.dayOfMonth}
      </AppText>
      {isStudied && <Icon name="check" size={9} color={textColor} />}
    </View>
  );
}

interface MonthGridProps {
  month: CalendarMonth;
  today: StudyDay;
}

export function MonthGrid({ month, today }: MonthGridProps): ReactElement {
  const { locale } = useServices();
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row gap-1">
        {listStudyDays(getWeekStart(today), DAYS_PER_WEEK).map((studyDay) => (
          <AppText
            key={studyDay}
            variant="small"
            weight="bold"
            color="muted"
            isCompact
            className="flex-1 text-center"
          >
            {formatStudyDay(studyDay, 'weekdayInitial', locale)}
          </AppText>
        ))}
      </View>
      {month.weeks.map((week, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1">
          {week.map((day, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {day && <DayCell day={day} today={today} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
