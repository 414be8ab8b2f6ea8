import PenLine from 'lucide-react-native/icons/pen-line';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectCurrentLocalDate } from '../../../../../shared/date/clockSlice';
import { useAppDispatch, useAppSelector } from '../../../../../shared/hooks/storeHooks';
import { Icon, ListGroup, Text, TextInput } from '../../../../../shared/ui';
import { selectSettings, updateSettings } from '../../../../preferences/application/preferencesSlice';
import type { EntryDraft } from '../../../domain/entryDraft';
import { MAX_NOTE_LENGTH } from '../../../domain/foodEntry';
import type { UpdateDraft } from '../../useEntryDraft';
import { LocationSwitch } from '../LocationSwitch';
import { DateTimeRow } from './DateTimeRow';

interface DetailFieldsProps extends Pick<EntryDraft, 'dateTime' | 'note' | 'hasLocation'> {
  isEdit: boolean;
  onChange: UpdateDraft;
}

/** Date, time, note and location. */
export const DetailFields = memo(function DetailFields({
  dateTime,
  note,
  hasLocation,
  isEdit,
  onChange,
}: DetailFieldsProps) {
  const { t } = useTranslation('diary');
  const dispatch = useAppDispatch();
  const { locationEnabled } = useAppSelector(selectSettings);
  const currentDate = useAppSelector(selectCurrentLocalDate);
  const isToday = dateTime === null || dateTime.localDate === currentDate;

  return (
    <ListGroup>
      <DateTimeRow dateTime={dateTime} onChange={onChange} />
      <View>
        <View className="flex-row gap-3 py-0.5">
          <View className="pt-3">
            <Icon icon={PenLine} size={20} color="textMuted" />
          </View>
          <TextInput
            label={t('form.note')}
            placeholder={t('form.notePlaceholder')}
            value={note}
            multiline
            scrollEnabled={false}
            maxLength={MAX_NOTE_LENGTH}
            onChangeText={(newNote) => onChange({ note: newNote })}
          />
        </View>
        {note !== '' && (
          <Text variant="caption" color="textMuted" className="self-end pb-2">
            {t('form.noteLength', { length: note.length, max: MAX_NOTE_LENGTH })}
          </Text>
        )}
      </View>
      {isEdit && <LocationSwitch isOn={hasLocation} onChange={(isOn) => onChange({ hasLocation: isOn })} />}
      {!isEdit && isToday && (
        <LocationSwitch
          isOn={locationEnabled}
          onChange={(isOn) => dispatch(updateSettings({ locationEnabled: isOn }))}
        />
      )}
    </ListGroup>
  );
});
