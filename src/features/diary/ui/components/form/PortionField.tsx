import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../../shared/hooks/storeHooks';
import { useHasNarrowColumns } from '../../../../../shared/hooks/useHasNarrowColumns';
import { useIsCompact } from '../../../../../shared/hooks/useIsCompact';
import { useLocalization } from '../../../../../shared/i18n/LocalizationProvider';
import { selectDeviceLocale } from '../../../../../shared/system/systemSlice';
import { Notice, Option, Text } from '../../../../../shared/ui';
import type { Food } from '../../../../catalog/domain/food';
import { MAX_PORTION_GRAMS } from '../../../../catalog/domain/portionGrams';
import type { DraftPortion } from '../../../domain/entryDraft';
import type { EntryPortion } from '../../../domain/foodEntry';
import type { UpdateDraft } from '../../useEntryDraft';
import { usePortionText } from '../../usePortionText';
import { CountStepper } from './CountStepper';
import { TypedPortionField } from './TypedPortionField';

const EMPTY_TYPED_PORTION = { kind: 'typed', text: '', unit: 'g' } as const;

function getBasisClass(tileCount: number, hasNarrowColumns: boolean, isCompact: boolean): string {
  if (isCompact) return 'basis-[45%]';
  if (tileCount !== 4) return 'basis-[30%]';
  return hasNarrowColumns ? 'basis-[45%]' : 'basis-[20%]';
}

interface PortionFieldProps {
  /** Undefined for an entry whose food is no longer in the catalogue. */
  food: Food | undefined;
  portion: DraftPortion | null;
  isSmallerPortion: boolean;
  usualPortion: EntryPortion | null;
  onChange: UpdateDraft;
}

export const PortionField = memo(function PortionField(props: PortionFieldProps) {
  const { food, portion, usualPortion, onChange } = props;
  const { t } = useTranslation(['diary', 'portions']);
  const { formatGrams } = useLocalization();
  const { formatFullPortion } = usePortionText();
  const { usesOunces } = useAppSelector(selectDeviceLocale);
  const hasNarrowColumns = useHasNarrowColumns();
  const isCompact = useIsCompact();

  const selectedLabelKey = portion?.kind === 'preset' ? portion.labelKey : null;
  const presets = (food?.portionPresets ?? [])
    .filter(({ labelKey }) => usesOunces || !labelKey.endsWith('FlOz') || labelKey === selectedLabelKey)
    .sort((first, second) => first.grams - second.grams);
  const selectedPreset = presets.find(({ labelKey }) => labelKey === selectedLabelKey);
  const basisClass = getBasisClass(presets.length + 1, hasNarrowColumns, isCompact);

  function renderTile(title: string, detail: string, isSelected: boolean, tilePortion: DraftPortion) {
    return (
      <Option
        key={title}
        label={`${title}, ${detail}`}
        isSelected={isSelected}
        className={`min-h-14 grow items-center justify-center rounded-chip px-1 py-2 ${basisClass}`}
        onSelect={() => isSelected || onChange({ portion: tilePortion })}
      >
        <Text variant="caption" weight="medium" className="text-center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" className="text-center">
          {detail}
        </Text>
      </Option>
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" weight="semibold">
          {t('form.portion')}
        </Text>
        {portion?.kind === 'preset' && selectedPreset && (
          <CountStepper
            count={portion.count}
            maxCount={Math.floor(MAX_PORTION_GRAMS / selectedPreset.grams)}
            onChange={(count) => onChange({ portion: { ...portion, count } })}
          />
        )}
      </View>
      {props.isSmallerPortion && (
        <Notice
          text={
            usualPortion
              ? t('form.lastPortion', { portion: formatFullPortion(usualPortion) })
              : t('form.smallerPortion')
          }
        />
      )}
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {presets.map(({ labelKey, grams }) =>
          renderTile(t(`portions:${labelKey}.label`), formatGrams(grams), labelKey === selectedLabelKey, {
            kind: 'preset',
            labelKey,
            count: 1,
          }),
        )}
        {renderTile(
          t('form.otherPortion'),
          t('form.otherPortionHint'),
          portion?.kind === 'typed',
          EMPTY_TYPED_PORTION,
        )}
      </View>
      {portion?.kind === 'typed' && (
        <TypedPortionField
          portion={portion}
          ounceUnit={food?.kind === 'drink' ? 'flOz' : 'oz'}
          offersOunces={usesOunces}
          onChange={(typedPortion) => onChange({ portion: typedPortion })}
        />
      )}
    </View>
  );
});
