import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Tone } from '@/theme/tones';

export interface FallbackContent {
  icon: string;
  tone?: Tone;
  title: string;
  message: string;
}

interface FallbackScreenProps extends FallbackContent {
  actionLabel: string;
  onAction(): void;
}

/** Explains why a screen cannot be shown, and offers one next step. */
export function FallbackScreen({
  tone = 'warning',
  actionLabel,
  onAction,
  ...content
}: FallbackScreenProps): ReactElement {
  useAnnouncement(content.title);
  return (
    <Screen
      footer={
        <Footer>
          <Button label={actionLabel} onPress={onAction} />
        </Footer>
      }
    >
      <EmptyState tone={tone} {...content} />
    </Screen>
  );
}
