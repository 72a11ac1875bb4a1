import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Product } from '@/domain/entitlement/entitlement';

import { PRODUCT_TEXTS } from './productTexts';
import type { Transaction, TransactionStatus } from './useTransaction';

export const UNAVAILABLE_NOTICE = {
  icon: 'store-slash',
  title: 'Store not available',
  message: 'Check your connection, then try again.',
};

const NOTICES: Partial<Record<TransactionStatus, typeof UNAVAILABLE_NOTICE>> = {
  unavailable: UNAVAILABLE_NOTICE,
  nothingToRestore: {
    icon: 'circle-info',
    title: 'Nothing to restore',
    message: 'This store account has no active plan. Is it the one you bought with?',
  },
};

interface PurchaseFooterProps {
  transaction: Transaction;
  /** Undefined until the store has listed its prices. */
  product: Product | undefined;
  /** Given when the prices failed to load. */
  onReloadOffers: (() => void) | undefined;
}

function MainButton({ transaction, product, onReloadOffers }: PurchaseFooterProps): ReactElement {
  if (transaction.isPending) {
    const label = transaction.status === 'restoring' ? 'Restoring…' : 'Purchasing…';
    return <Button isBusy label={label} onPress={transaction.retryTransaction} />;
  }
  if (onReloadOffers || transaction.status === 'unavailable') {
    return <Button label="Try again" onPress={onReloadOffers ?? transaction.retryTransaction} />;
  }
  return (
    <Button
      label={product ? `Buy ${product}` : 'Buy'}
      isDisabled={!product}
      onPress={() => product && transaction.startTransaction(product)}
    />
  );
}

export function PurchaseFooter(props: PurchaseFooterProps): ReactElement {
  const { transaction, product, onReloadOffers } = props;
  const notice = NOTICES[transaction.status];
  // When the prices failed to load, the same words already stand in their place.
  const isNoticeRepeated = notice === UNAVAILABLE_NOTICE && onReloadOffers !== undefined;

  useAnnouncement(notice ? `${notice.title}. ${notice.message}` : undefined);

  return (
    <Footer>
      {notice && !isNoticeRepeated && <Notice tone="warning" {...notice} />}
      <MainButton {...props} />
      {product && (
        <AppText isCompact variant="small" color="muted" className="text-center">
          {PRODUCT_TEXTS[product].terms}
        </AppText>
      )}
    </Footer>
  );
}
