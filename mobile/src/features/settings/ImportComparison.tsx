import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { LESSON_COUNT } from '@/domain/course/lessonProgress';
import type { ProgressFile } from '@/storage/progressFile';
import { useServices } from '@/stores/AppContext';
import {
  isBackupBehind,
  summarizeProgress,
  summarizeSnapshot,
  type BackupSummary,
} from '@/stores/backupSummary';
import { useProgress } from '@/stores/useProgress';
import type { Tone } from '@/theme/tones';

import { formatStudyDay, formatTimestamp } from '../formatting/formatDates';
import { formatCount } from '../formatting/formatText';

interface SummaryCardProps {
  title: string;
  tone: Tone;
  summary: BackupSummary;
  caption: string;
}

function SummaryCard({ title, tone, summary, caption }: SummaryCardProps): ReactElement {
  const lines = [
    formatCount(summary.wordCount, 'word'),
    formatCount(summary.reviewCount, 'review'),
    `${summary.lessonCount} of ${LESSON_COUNT} lessons`,
  ];
  return (
    <Panel
      accessible
      accessibilityLabel={`${title}: ${lines.join(', ')}. ${caption}`}
      tone={tone}
      className="flex-1 gap-1 p-3"
    >
      <AppText isCompact weight="heavy">
        {title}
      </AppText>
      <AppText isCompact variant="caption" weight="bold">
        {lines.join('\n')}
      </AppText>
      <AppText isCompact variant="small" color="muted">
        {caption}
      </AppText>
    </Panel>
  );
}

/** What `file` holds, beside what it would replace. */
export function ImportComparison({ file }: { file: ProgressFile }): ReactElement {
  const { locale } = useServices();
  const { progress, now } = useProgress();
  const imported = useMemo(() => summarizeSnapshot(file.snapshot), [file]);
  const current = useMemo(() => summarizeProgress(progress), [progress]);
  const currentCaption =
    current.lastStudyDay === undefined
      ? 'Not studied yet'
      : `Studied ${formatStudyDay(current.lastStudyDay, 'date', locale)}`;

  return (
    <>
      <View className="flex-row gap-2">
        <SummaryCard title="This phone" tone="neutral" summary={current} caption={currentCaption} />
        <SummaryCard
          title="The file"
          tone="brand"
          summary={imported}
          caption={`Saved ${formatTimestamp(file.exportedAt, now.timeZone, 'date', locale)}`}
        />
      </View>
      {isBackupBehind(imported, current) && (
        <Notice
          tone="warning"
          icon="triangle-exclamation"
          title="Some progress will be lost"
          message="This phone has progress that the file doesn’t. Export it first to keep a copy."
        />
      )}
    </>
  );
}
