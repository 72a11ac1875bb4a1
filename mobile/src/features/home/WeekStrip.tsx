import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import type { DailyTotals } from '@/domain/progress/dailyTotals';
import { getCalendarWeek } from '@/domain/statistics/calendar';
import type { StudyDay } from '@/domain/time/studyDay';
import { useServices } from '@/stores/AppContext';

import { formatStudyDay } from '../formatting/formatDates';
import { DAY_STYLES } from '../progress/dayStyles';
import { formatDayName } from '../progress/formatDayName';

interface WeekStripProps {
  history: readonly DailyTotals[];
  today: StudyDay;
}

export function WeekStrip({ history, today }: WeekStripProps): ReactElement {
  const { locale } = useServices();
  return (
    <Panel className="flex-row px-2 py-3">
      {getCalendarWeek(history, today).map(({ studyDay, status }) => {
        const { description, className, textColor } = DAY_STYLES[status];
        return (
          <View
            key={studyDay}
            accessible
            role="img"
            accessibilityLabel={`${formatDayName(studyDay, today, 'weekday', locale)}: ${description}`}
            className="flex-1 items-center gap-1"
          >
            <AppText
              isCompact
              variant="small"
              weight={studyDay === today ? 'heavy' : 'medium'}
              color={studyDay === today ? 'ink' : 'muted'}
            >
              {formatStudyDay(studyDay, 'weekdayInitial', locale)}
            </AppText>
            <View
              className={`h-8 w-8 items-center justify-center rounded-full ${status === 'future' ? 'border-2 border-border' : className}`}
            >
              {status === 'studied' && <Icon name="check" size={14} color={textColor} />}
              {status === 'missed' && <Icon name="minus" size={10} color={textColor} />}
            </View>
          </View>
        );
      })}
    </Panel>
  );
}
