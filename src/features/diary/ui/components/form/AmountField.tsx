import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useIsCompact } from '../../../../../shared/hooks/useIsCompact';
import { useLocalization } from '../../../../../shared/i18n/LocalizationProvider';
import { useTheme } from '../../../../../shared/theme/ThemeProvider';
import { Option, Text } from '../../../../../shared/ui';
import { AMOUNTS_EATEN, type AmountEatenPct } from '../../../domain/foodEntry';
import type { UpdateDraft } from '../../useEntryDraft';

/** Sectors of a circle with centre (8, 8) and radius 8, clockwise from the top. */
const SECTOR_PATHS: Record<AmountEatenPct, string> = {
  25: 'M8 8V0A8 8 0 0 1 16 8Z',
  50: 'M8 0A8 8 0 0 1 8 16Z',
  75: 'M8 8V0A8 8 0 1 1 0 8Z',
  100: 'M8 0A8 8 0 0 1 8 16A8 8 0 0 1 8 0Z',
};

interface AmountFieldProps {
  amountEatenPct: AmountEatenPct;
  onChange: UpdateDraft;
}

export const AmountField = memo(function AmountField({ amountEatenPct, onChange }: AmountFieldProps) {
  const { t } = useTranslation('diary');
  const { formatPercent } = useLocalization();
  const { colors } = useTheme();
  const basisClass = useIsCompact() ? 'basis-[45%]' : 'basis-[20%]';
  return (
    <View className="gap-2">
      <Text role="heading" weight="semibold">
        {t('form.amount')}
      </Text>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {AMOUNTS_EATEN.map((amount) => (
          <Option
            key={amount}
            label={formatPercent(amount)}
            isSelected={amount === amountEatenPct}
            className={`min-h-12 grow flex-row items-center justify-center gap-1 rounded-chip py-1.5 ${basisClass}`}
            onSelect={() => onChange({ amountEatenPct: amount })}
          >
            <Svg width={16} height={16}>
              <Circle cx={8} cy={8} r={8} fill={colors.border} />
              <Path d={SECTOR_PATHS[amount]} fill={colors.accent} />
            </Svg>
            <Text variant="caption" weight="medium">
              {formatPercent(amount)}
            </Text>
          </Option>
        ))}
      </View>
    </View>
  );
});
