import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { ProductOffer } from '@/services/billing';

import { PRODUCT_TEXTS } from './productTexts';
import type { Transaction, TransactionStatus } from './useTransaction';

interface NoticeContent {
  icon: string;
  title: string;
  message: string;
}

export const UNAVAILABLE_NOTICE: NoticeContent = {
  icon: 'store-slash',
  title: 'Store not available',
  message: 'Check your connection, then try again.',
};

const NOTICES: Partial<Record<TransactionStatus, NoticeContent>> = {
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
  offer: ProductOffer | undefined;
  /** Given when the prices failed to load. */
  onReloadOffers: (() => void) | undefined;
}

function MainButton({ transaction, offer, onReloadOffers }: PurchaseFooterProps): ReactElement {
  if (transaction.isPending) {
    const label = transaction.status === 'restoring' ? 'Restoring…' : 'Purchasing…';
    return <Button isBusy label={label} onPress={() => undefined} />;
  }
  if (onReloadOffers) {
    return <Button label="Try again" onPress={onReloadOffers} />;
  }
  return (
    <Button
      label={offer ? `Buy ${offer.product}` : 'Buy'}
      isDisabled={!offer}
      onPress={() => offer && transaction.startTransaction(offer.product)}
    />
  );
}

/** Repeats the price, because large text can push the selected plan out of view. */
function describeTerms({ product, price }: ProductOffer): string {
  const { period, terms } = PRODUCT_TEXTS[product];
  return `${price} ${period}. ${terms}`;
}

export function PurchaseFooter(props: PurchaseFooterProps): ReactElement {
  const { transaction, offer, onReloadOffers } = props;
  // `PlanPicker` shows this one in place of the prices.
  const offersNotice = onReloadOffers && UNAVAILABLE_NOTICE;
  const notice = NOTICES[transaction.status] ?? offersNotice;

  useAnnouncement(notice && `${notice.title}. ${notice.message}`);

  return (
    <Footer>
      {notice && notice !== offersNotice && <Notice isCompact tone="warning" {...notice} />}
      <MainButton {...props} />
      {offer && (
        <AppText isCompact variant="small" color="muted" className="text-center">
          {describeTerms(offer)}
        </AppText>
      )}
    </Footer>
  );
}
