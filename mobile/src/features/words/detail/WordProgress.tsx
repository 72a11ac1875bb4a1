import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconBadge } from '@/components/IconBadge';
import { Panel } from '@/components/Panel';
import { isScheduled, type Card } from '@/domain/scheduling/card';
import type { Moment } from '@/domain/time/studyDay';
import { formatDueTime } from '@/features/formatting/formatDates';
import { formatCount } from '@/features/formatting/formatText';
import { useServices } from '@/stores/AppContext';

import { ResetProgress } from './ResetProgress';
import { ReviewHistory } from './ReviewHistory';
import { Section } from './Section';

interface Schedule {
  icon: string;
  title: string;
  caption: string;
}

function describeSchedule(card: Card, now: Moment, locale: string): Schedule {
  if (isScheduled(card)) {
    const lapses = card.lapses > 0 ? ` · forgotten ${formatCount(card.lapses, 'time')}` : '';
    return {
      icon: 'calendar-day',
      title: `Due ${formatDueTime(card.due, now, locale)}`,
      caption: formatCount(card.reps, 'review') + lapses,
    };
  }
  return card.state === 'known'
    ? { icon: 'check-double', title: 'You know this word', caption: 'Sessions skip it.' }
    : { icon: 'seedling', title: 'Not scheduled yet', caption: 'Study it to start reviews.' };
}

interface WordProgressProps {
  card: Card;
  now: Moment;
}

export function WordProgress({ card, now }: WordProgressProps): ReactElement {
  const { icon, title, caption } = describeSchedule(card, now, useServices().locale);
  return (
    <Section title="Your progress">
      <Panel>
        <View className="flex-row items-center gap-3 p-4">
          <IconBadge icon={icon} />
          <View className="flex-1">
            <AppText isCompact variant="label" weight="heavy">
              {title}
            </AppText>
            <AppText isCompact variant="caption" color="muted">
              {caption}
            </AppText>
          </View>
        </View>
        <ReviewHistory card={card} />
        <ResetProgress card={card} />
      </Panel>
    </Section>
  );
}
