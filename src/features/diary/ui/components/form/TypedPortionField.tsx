import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocalization } from '../../../../../shared/i18n/LocalizationProvider';
import { SegmentedControl, TextField } from '../../../../../shared/ui';
import { getPortionRange, parsePortion, type PortionUnit } from '../../../../catalog/domain/portionGrams';
import type { DraftPortion } from '../../../domain/entryDraft';

type TypedPortion = Extract<DraftPortion, { kind: 'typed' }>;

const UNIT_SYMBOL_KEYS = {
  g: 'common:gramSymbol',
  oz: 'form.ounceSymbol',
  flOz: 'form.fluidOunceSymbol',
} as const;

interface TypedPortionFieldProps {
  portion: TypedPortion;
  ounceUnit: PortionUnit;
  offersOunces: boolean;
  onChange: (portion: TypedPortion) => void;
}

export function TypedPortionField({ portion, ounceUnit, offersOunces, onChange }: TypedPortionFieldProps) {
  const { t } = useTranslation(['diary', 'common']);
  const { formatLocale } = useLocalization();
  const { text, unit } = portion;
  const unitSymbol = t(UNIT_SYMBOL_KEYS[unit]);
  const rangeText = t('form.portionRange', { ...getPortionRange(unit), unit: unitSymbol });
  const isInvalid = text !== '' && parsePortion(text, unit, formatLocale) === null;
  const units: PortionUnit[] = ['g', ounceUnit];

  return (
    <View className="gap-2 pt-1">
      <TextField
        label={t('form.weight')}
        value={text}
        suffix={unitSymbol}
        inputMode="decimal"
        autoFocus={text === ''}
        hint={rangeText}
        error={isInvalid ? rangeText : undefined}
        onChangeText={(newText) => onChange({ ...portion, text: newText })}
      />
      {offersOunces && (
        <SegmentedControl
          segments={units.map((value) => ({ value, label: t(UNIT_SYMBOL_KEYS[value]) }))}
          value={unit}
          onChange={(newUnit) => onChange({ ...portion, unit: newUnit })}
        />
      )}
    </View>
  );
}
