import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Footer } from '@/components/Footer';

interface StepFooterProps {
  label: string;
  onPress(): void;
}

export function StepFooter({ label, onPress }: StepFooterProps): ReactElement {
  return (
    <DoubleTapGuard key={label}>
      <Footer>
        <Button label={label} onPress={onPress} />
      </Footer>
    </DoubleTapGuard>
  );
}
