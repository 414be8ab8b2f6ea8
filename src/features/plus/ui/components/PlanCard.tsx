import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { playHaptic, RadioMark, Text, Touchable } from '../../../../shared/ui';
import type { PlusProduct } from '../../domain/product';

interface PlanCardProps {
  product: PlusProduct;
  /** The trial that buying this plan would start. */
  trial: PlusProduct['trialOffer'];
  isSelected: boolean;
  onSelect: () => void;
  /** A switch below the plan. It lies outside the radio button, so that a screen reader can reach both. */
  children?: ReactNode;
}

export function PlanCard({ product, trial, isSelected, onSelect, children }: PlanCardProps) {
  const { t } = useTranslation('plus');
  const isCompact = useIsCompact();
  const name = t(`status.${product.id}`);
  const offerText = trial ? t('billing.trial', { count: trial.dayCount }) : t(`billing.${product.id}`);
  return (
    <View
      className={`rounded-button px-4 ${isSelected ? 'border-2 border-accent bg-accentSurface' : 'border-2 border-border bg-surface'}`}
    >
      <Touchable
        role="radio"
        label={[name, product.priceText, offerText].join(', ')}
        aria-checked={isSelected}
        className="flex-row items-center gap-3 py-2.5"
        onPress={() => {
          playHaptic('selection');
          onSelect();
        }}
      >
        <RadioMark isSelected={isSelected} />
        <View className={`flex-1 ${isCompact ? '' : 'flex-row items-center gap-2'}`}>
          <View className={isCompact ? '' : 'flex-1'}>
            <Text weight="semibold">{name}</Text>
            <Text variant="caption" color="textMuted">
              {offerText}
            </Text>
          </View>
          <Text variant="heading">{product.priceText}</Text>
        </View>
      </Touchable>
      {children && <View className="border-t border-border">{children}</View>}
    </View>
  );
}
