import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../../../../shared/hooks/useIsCompact';
import { useLocalization } from '../../../../../shared/i18n/LocalizationProvider';
import { Button, Screen, Text } from '../../../../../shared/ui';
import { toEntryFields, toEntryPortion, type DraftPhoto } from '../../../domain/entryDraft';
import type { EntryFields } from '../../../domain/foodEntry';
import type { EntryDraftState } from '../../useEntryDraft';
import { AmountField } from './AmountField';
import { DetailFields } from './DetailFields';
import { FoodField } from './FoodField';
import { LiveEstimate } from './LiveEstimate';
import { PhotoField } from './PhotoField';
import { PortionField } from './PortionField';

interface EntryFormProps extends EntryDraftState {
  photo: DraftPhoto;
  isEdit: boolean;
  isSaving: boolean;
  onRetake: () => void;
  onSave: (fields: EntryFields, photo: DraftPhoto) => void;
}

/** The fields are memoized and get only their own part of the draft, so typing re-renders one of them. */
export function EntryForm({ draft, updateDraft, food, photo, isEdit, ...props }: EntryFormProps) {
  const { t } = useTranslation(['diary', 'common']);
  const { formatLocale } = useLocalization();
  const isCompact = useIsCompact();
  const portion = toEntryPortion(draft.portion, food?.portionPresets ?? [], formatLocale);

  const estimate = <LiveEstimate food={draft.food} portion={portion} amountEatenPct={draft.amountEatenPct} />;
  const footer = (
    <View className="flex-row items-center gap-3">
      {!isCompact && <View className="flex-1">{estimate}</View>}
      <Button
        label={t('common:actions.save')}
        className={isCompact ? 'flex-1' : 'min-w-28'}
        isDisabled={draft.food === null || portion === null}
        isBusy={props.isSaving}
        onPress={() =>
          draft.food && portion && props.onSave(toEntryFields(draft, draft.food, portion), photo)
        }
      />
    </View>
  );

  return (
    <Screen
      title={t(isEdit ? 'form.editTitle' : 'common:actions.logFood')}
      exitKind="close"
      footer={footer}
      isFooterRaised
    >
      <PhotoField photo={photo} imageKey={food?.imageKey} onChange={updateDraft} onRetake={props.onRetake} />
      <FoodField selectedFood={food} onPick={props.pickFood} />
      {draft.food && (
        <PortionField
          food={food}
          portion={draft.portion}
          isSmallerPortion={props.isSmallerPortion}
          usualPortion={props.usualPortion}
          onChange={updateDraft}
        />
      )}
      <AmountField amountEatenPct={draft.amountEatenPct} onChange={updateDraft} />
      <DetailFields
        dateTime={draft.dateTime}
        note={draft.note}
        hasLocation={draft.hasLocation}
        isEdit={isEdit}
        onChange={updateDraft}
      />
      {isCompact && estimate}
      <Text variant="caption" color="textMuted" className="text-center">
        {t('form.disclaimer')}
      </Text>
    </Screen>
  );
}
