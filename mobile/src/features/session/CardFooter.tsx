import type { PropsWithChildren, ReactElement } from 'react';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Footer } from '@/components/Footer';
import { TextButton } from '@/components/TextButton';
import type { Card } from '@/domain/scheduling/card';

interface CardFooterProps extends PropsWithChildren {
  card: Card;
  onKnown(): void;
}

export function CardFooter({ card, onKnown, children }: CardFooterProps): ReactElement {
  return (
    <DoubleTapGuard>
      <Footer>
        {card.state === 'new' && (
          <TextButton
            label="Already know this"
            icon="check-double"
            className="-mb-1 -mt-2 self-center px-4"
            onPress={onKnown}
          />
        )}
        {children}
      </Footer>
    </DoubleTapGuard>
  );
}
