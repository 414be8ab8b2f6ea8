import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl, Text, TextField } from '../../../../shared/ui';
import {
  MAX_NAME_LENGTH,
  type CustomFoodInput,
  type parseCustomFoodInput,
} from '../../domain/customFoodInput';
import { getPortionRange } from '../../domain/portionGrams';

interface CustomFoodFieldsProps {
  input: CustomFoodInput;
  /** Null until the user has tried to save, so that no error shows while they are still typing. */
  validation: ReturnType<typeof parseCustomFoodInput> | null;
  onChange: (changes: Partial<CustomFoodInput>) => void;
}

export function CustomFoodFields({ input, validation, onChange }: CustomFoodFieldsProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const invalidFields = validation?.invalidFields;
  const portionError = t('form.portionError', getPortionRange('g'));
  const gramFieldProps = { inputMode: 'decimal', suffix: t('common:gramSymbol') } as const;
  const isPerServing = input.basis === 'perServing';

  return (
    <>
      <TextField
        label={t('form.name')}
        value={input.name}
        maxLength={MAX_NAME_LENGTH}
        error={invalidFields?.name ? t('form.nameError') : undefined}
        onChangeText={(name) => onChange({ name })}
      />
      <SegmentedControl
        segments={(['food', 'drink'] as const).map((value) => ({ value, label: t(`form.${value}`) }))}
        value={input.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <View className="gap-1.5">
        <Text variant="caption" weight="medium">
          {t('form.basis')}
        </Text>
        <SegmentedControl
          segments={(['per100g', 'perServing'] as const).map((value) => ({
            value,
            label: t(`form.${value}`),
          }))}
          value={input.basis}
          onChange={(basis) => onChange({ basis })}
        />
      </View>
      {isPerServing && (
        <TextField
          {...gramFieldProps}
          label={t('form.servingSize')}
          value={input.servingText}
          error={invalidFields?.serving ? portionError : undefined}
          onChangeText={(servingText) => onChange({ servingText })}
        />
      )}
      <TextField
        {...gramFieldProps}
        label={t('form.sugar')}
        value={input.sugarText}
        hint={t('form.sugarHint')}
        error={
          invalidFields?.sugar ? t('form.sugarError', { min: 0, max: validation?.maxSugarGrams }) : undefined
        }
        onChangeText={(sugarText) => onChange({ sugarText })}
      />
      <TextField
        {...gramFieldProps}
        label={t('form.portion')}
        value={input.portionText}
        placeholder={isPerServing ? input.servingText : undefined}
        hint={input.kind === 'drink' ? t('form.portionHint') : undefined}
        error={invalidFields?.portion ? portionError : undefined}
        onChangeText={(portionText) => onChange({ portionText })}
      />
    </>
  );
}
