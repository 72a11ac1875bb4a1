import { useQuery } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { Product } from '@/domain/entitlement/entitlement';
import { useServices, useStores } from '@/stores/AppContext';
import { useColors } from '@/theme/useColors';

import { OfferOption } from './OfferOption';
import { PurchaseFooter, UNAVAILABLE_NOTICE } from './PurchaseFooter';
import type { Transaction } from './useTransaction';

interface PlanPickerProps extends PropsWithChildren {
  header: ReactNode;
  /** The products on sale to this learner, in display order. */
  products: readonly Product[];
  transaction: Transaction;
}

function LoadingOffers(): ReactElement {
  return (
    <View aria-busy className="grow items-center justify-center gap-3 py-8">
      <ActivityIndicator aria-hidden size="large" color={useColors()['brand-text']} />
      <AppText color="muted">Loading prices…</AppText>
    </View>
  );
}

/** The children are shown above the plans. */
export function PlanPicker({
  header,
  products,
  transaction,
  children,
}: PlanPickerProps): ReactElement {
  const { haptics } = useServices();
  const [preferredProduct, setPreferredProduct] = useState<Product>('yearly');
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['offers'],
    queryFn: useStores().entitlementStore.getState().fetchOffers,
    retry: false,
    networkMode: 'always',
    // Prices follow the store account, so they are not kept between visits.
    gcTime: 0,
  });
  const offers = products.flatMap((name) => data?.find(({ product }) => product === name) ?? []);
  const selectedOffer = offers.find(({ product }) => product === preferredProduct) ?? offers[0];
  const hasFailed = !selectedOffer && !isFetching;

  function selectProduct(product: Product): void {
    haptics.playHaptic('selection');
    setPreferredProduct(product);
    transaction.clearStatus();
  }

  function reloadOffers(): void {
    transaction.clearStatus();
    void refetch();
  }

  return (
    <Screen
      header={header}
      footer={
        <PurchaseFooter
          transaction={transaction}
          offer={selectedOffer}
          onReloadOffers={hasFailed ? reloadOffers : undefined}
        />
      }
    >
      {children}
      {hasFailed && <EmptyState tone="warning" {...UNAVAILABLE_NOTICE} />}
      {!selectedOffer && isFetching && <LoadingOffers />}
      {selectedOffer && (
        <View role="radiogroup" accessibilityLabel="Plans" className="gap-2.5">
          {offers.map((offer) => (
            <OfferOption
              key={offer.product}
              offer={offer}
              isSelected={offer === selectedOffer}
              isDisabled={transaction.isPending}
              onSelect={() => selectProduct(offer.product)}
            />
          ))}
        </View>
      )}
    </Screen>
  );
}
