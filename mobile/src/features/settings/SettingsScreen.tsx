import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Row, SwitchRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { TitleHeader } from '@/components/TitleHeader';
import { getReviewPaceMs } from '@/domain/statistics/pace';
import { useServices, useStores } from '@/stores/AppContext';
import { useProgress } from '@/stores/useProgress';

import { ReminderRows } from '../reminder/ReminderRows';
import { navigateBack } from '../shell/navigation';
import { describeEntitlement } from '../upgrade/describeEntitlement';
import { DailyLimitRow } from './DailyLimitRow';
import { EraseRow } from './EraseRow';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';
import { OptionRow } from './OptionRow';
import { LEVEL_OPTIONS, ROMANIZATION_OPTIONS } from './settingOptions';

export function SettingsScreen(): ReactElement {
  const { locale } = useServices();
  const { progressStore, entitlementStore } = useStores();
  const { progress, now } = useProgress();
  const entitlement = useStore(entitlementStore, (state) => state.entitlement);
  const { updateSettings } = progressStore.getState();
  const { settings } = progress;
  const plan = describeEntitlement(entitlement, now, locale);

  return (
    <Screen header={<TitleHeader title="Settings" onBack={navigateBack} />}>
      <RowGroup>
        <Row
          icon="crown"
          tone="warning"
          title={plan.title}
          subtitle={plan.detail}
          onPress={() => router.navigate('/upgrade')}
        />
      </RowGroup>

      <RowGroup title="Studying">
        <DailyLimitRow
          newPerDay={settings.newPerDay}
          paceMs={getReviewPaceMs(progress.dailyTotals)}
          onChange={(newPerDay) => updateSettings({ newPerDay })}
        />
        <OptionRow
          icon="stairs"
          title="Starting level"
          explanation="New words come from this level upward. Words you have already started stay in your reviews."
          options={LEVEL_OPTIONS}
          value={settings.startLevel}
          onChange={(startLevel) => updateSettings({ startLevel })}
        />
        <OptionRow
          icon="font"
          title="Romanization"
          explanation="Korean written in English letters, such as “annyeong”. It helps at first, but you learn to read faster without it."
          options={ROMANIZATION_OPTIONS}
          value={settings.romanizationMode}
          onChange={(romanizationMode) => updateSettings({ romanizationMode })}
        />
        <SwitchRow
          icon="volume-high"
          title="Autoplay audio"
          subtitle="Plays without a tap."
          isOn={settings.autoplay}
          onChange={(autoplay) => updateSettings({ autoplay })}
        />
      </RowGroup>

      <RowGroup title="Reminder">
        <ReminderRows />
      </RowGroup>

      <RowGroup title="Your progress">
        <ExportRow />
        <ImportRow />
        <EraseRow />
      </RowGroup>

      <RowGroup>
        <Row
          icon="circle-info"
          tone="vowel"
          title="About Moasori"
          subtitle="Privacy, credits and licences."
          onPress={() => router.navigate('/about')}
        />
      </RowGroup>
    </Screen>
  );
}
