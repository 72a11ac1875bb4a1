import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';

interface FailureScreenProps {
  icon: string;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

export function FailureScreen({
  actionLabel,
  onAction,
  ...content
}: FailureScreenProps): ReactElement {
  return (
    <Screen
      footer={
        <Footer>
          <Button label={actionLabel} onPress={onAction} />
        </Footer>
      }
    >
      <EmptyState tone="warning" {...content} />
    </Screen>
  );
}
