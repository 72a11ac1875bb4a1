import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Definition } from '@/domain/definitions/definitionCache';
import { formatTimestamp } from '@/features/formatting/formatDates';
import { useServices } from '@/stores/AppContext';

import { LookupButton } from './LookupButton';
import { useDefinitions } from './useDefinitions';

interface DefinitionListProps {
  definitions: readonly Definition[];
}

function DefinitionList({ definitions }: DefinitionListProps): ReactElement {
  if (definitions.length === 0) {
    return <AppText>The dictionary has nothing more on this word.</AppText>;
  }
  return (
    <>
      {definitions.map(({ pos, text }, index) => (
        <View key={index} className="flex-row gap-2.5">
          <AppText weight="heavy" color="brand-text" className="min-w-4">
            {index + 1}
          </AppText>
          <View className="flex-1">
            <AppText selectable>{text}</AppText>
            <AppText variant="caption" color="muted">
              {pos}
            </AppText>
          </View>
        </View>
      ))}
    </>
  );
}

interface MoreDefinitionsProps {
  wordId: string;
}

export function MoreDefinitions({ wordId }: MoreDefinitionsProps): ReactElement {
  const { clock, locale } = useServices();
  const { status, entry, requestDefinitions } = useDefinitions(wordId);
  useAnnouncement(status === 'loaded' ? 'Definitions loaded' : undefined);
  return (
    <>
      {status !== 'loaded' && <LookupButton status={status} onPress={requestDefinitions} />}
      {entry && (
        <Panel className="gap-3 p-4">
          <AppText role="heading" variant="label" weight="heavy">
            Definitions
          </AppText>
          <DefinitionList definitions={entry.definitions} />
          {status !== 'loaded' && (
            <AppText variant="small" color="muted">
              Saved on {formatTimestamp(entry.fetchedAt, clock.timeZone, 'date', locale)}
            </AppText>
          )}
        </Panel>
      )}
    </>
  );
}
