import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { getEntitlementStatus, PRODUCTS } from '@/domain/entitlement/entitlement';
import { useServices, useStores } from '@/stores/AppContext';
import { useProgress } from '@/stores/useProgress';

import { navigateBack } from '../shell/navigation';
import { describeEntitlement } from './describeEntitlement';
import { PlanPicker } from './PlanPicker';
import { UpgradeIntro } from './UpgradeIntro';
import { useTransaction } from './useTransaction';
import { useUpgradeExit } from './useUpgradeExit';

export function UpgradeScreen(): ReactElement {
  const { locale } = useServices();
  const { now } = useProgress();
  const entitlement = useStore(useStores().entitlementStore, (state) => state.entitlement);
  const transaction = useTransaction();
  const isExiting = useUpgradeExit(transaction.status === 'entitled');

  const status = getEntitlementStatus(entitlement, now.timestamp);
  const hasOffers = status !== 'lifetime' && !isExiting;
  const { title, detail } = describeEntitlement(entitlement, now, locale);
  const header = (
    <View className="flex-row items-center justify-between py-1 pl-1.5 pr-5">
      <IconButton icon="xmark" accessibilityLabel="Close" onPress={navigateBack} />
      {hasOffers && (
        <TextButton
          label="Restore"
          isDisabled={transaction.isPending}
          onPress={() => transaction.startTransaction('restore')}
        />
      )}
    </View>
  );

  if (!hasOffers) {
    const footer = (
      <Footer>
        <Button label="Done" onPress={navigateBack} />
      </Footer>
    );
    return (
      <Screen header={header} footer={footer}>
        <EmptyState icon="crown" tone="success" title={title} message={detail} />
      </Screen>
    );
  }
  if (status === 'active' || status === 'grace') {
    return (
      <PlanPicker header={header} products={['lifetime']} transaction={transaction}>
        <UpgradeIntro title="You already have a plan" hasBenefits={false} />
        <Notice
          icon={status === 'active' ? 'circle-check' : 'clock'}
          tone={status === 'active' ? 'success' : 'warning'}
          title={title}
          message={detail}
        />
        <Notice
          icon="circle-info"
          title="Moving to lifetime?"
          message="Cancel your subscription in your store account afterwards, or it will keep renewing."
        />
      </PlanPicker>
    );
  }
  return (
    <PlanPicker header={header} products={PRODUCTS} transaction={transaction}>
      <UpgradeIntro title="Keep your words growing" hasBenefits={status === 'free'} />
      {status === 'expired' && (
        <Notice icon="clock" tone="warning" title={title} message={detail} />
      )}
    </PlanPicker>
  );
}
