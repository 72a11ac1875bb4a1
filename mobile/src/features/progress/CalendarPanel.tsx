import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import { useChangeAnnouncement } from '@/components/useAnnouncement';
import type { DailyTotals } from '@/domain/progress/dailyTotals';
import { getCalendarMonth, getMonthIndex } from '@/domain/statistics/calendar';
import type { StudyDay } from '@/domain/time/studyDay';
import { useServices } from '@/stores/AppContext';

import { formatStudyDay } from '../formatting/formatDates';
import { formatCount } from '../formatting/formatText';
import { MonthGrid } from './MonthGrid';

interface CalendarPanelProps {
  history: readonly DailyTotals[];
  today: StudyDay;
}

/** Pages from the month of the first study day to the current month. */
export function CalendarPanel({ history, today }: CalendarPanelProps): ReactElement {
  const { locale } = useServices();
  const [requestedOffset, setRequestedOffset] = useState(0);
  const currentMonthIndex = getMonthIndex(today);
  const firstMonthIndex = getMonthIndex(Math.min(history[0]?.studyDay ?? today, today));
  // An import or an erase can shorten the history while an earlier month is shown.
  const monthOffset = Math.max(requestedOffset, firstMonthIndex - currentMonthIndex);
  const monthIndex = currentMonthIndex + monthOffset;
  const month = getCalendarMonth(history, monthIndex, today);
  const monthName = formatStudyDay(month.firstDay, 'monthAndYear', locale);
  useChangeAnnouncement(monthName);
  return (
    <Panel className="gap-3 px-4 pb-4 pt-3">
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous month"
          isDisabled={monthIndex === firstMonthIndex}
          onPress={() => setRequestedOffset(monthOffset - 1)}
        />
        <View accessible role="heading" className="flex-1">
          <AppText isCompact variant="label" weight="heavy" className="text-center">
            {monthName}
          </AppText>
          <AppText isCompact variant="caption" color="muted" className="text-center">
            {formatCount(month.studiedDayCount, 'day')} studied
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next month"
          isDisabled={monthIndex === currentMonthIndex}
          onPress={() => setRequestedOffset(monthOffset + 1)}
        />
      </View>
      <MonthGrid month={month} today={today} />
    </Panel>
  );
}
