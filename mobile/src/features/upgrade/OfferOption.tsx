import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import type { ProductOffer } from '@/services/billing';
import { TONES } from '@/theme/tones';

import { PRODUCT_TEXTS } from './productTexts';

interface OfferOptionProps {
  offer: ProductOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function OfferOption({
  offer,
  isSelected,
  isDisabled,
  onSelect,
}: OfferOptionProps): ReactElement {
  const { name, period } = PRODUCT_TEXTS[offer.product];
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${name}, ${offer.price} ${period}`}
      disabled={isDisabled}
      onPress={onSelect}
      faceClassName={`flex-row flex-wrap items-center gap-x-3 rounded-card px-4 py-2.5 ${TONES[isSelected ? 'brand' : 'neutral'].outlineClassName}`}
    >
      {isSelected ? (
        <Icon name="circle-check" size={24} color="brand-text" />
      ) : (
        <View className="h-6 w-6 rounded-full border-2 border-muted" />
      )}
      <AppText isCompact variant="label" weight="heavy">
        {name}
      </AppText>
      <View className="grow items-end">
        <AppText isCompact variant="label" weight="heavy">
          {offer.price}
        </AppText>
        <AppText isCompact variant="caption" color="muted">
          {period}
        </AppText>
      </View>
    </RaisedPressable>
  );
}
