import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { selectCurrentTimestamp } from '../../../../../shared/date/clockSlice';
import { toDate, toLocalDate, toLocalTime } from '../../../../../shared/date/localDate';
import { useAppSelector } from '../../../../../shared/hooks/storeHooks';
import { useServices } from '../../../../../shared/hooks/useServices';
import { useLocalization } from '../../../../../shared/i18n/LocalizationProvider';
import { Icon, Text, Touchable } from '../../../../../shared/ui';
import { toLocalDateTime, type LocalDateTime } from '../../../domain/entryDraft';
import { useDayName } from '../../useDayName';
import type { UpdateDraft } from '../../useEntryDraft';

type PickerMode = 'date' | 'time';

interface DateTimeRowProps {
  dateTime: LocalDateTime | null;
  onChange: UpdateDraft;
}

export const DateTimeRow = memo(function DateTimeRow({ dateTime, onChange }: DateTimeRowProps) {
  const { t } = useTranslation('diary');
  const { DateTimePicker } = useServices();
  const { formatTime } = useLocalization();
  const formatDayName = useDayName();
  const now = new Date(useAppSelector(selectCurrentTimestamp));
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const { localDate, localTime } = dateTime ?? toLocalDateTime(now);
  const value = toDate(localDate, localTime);

  function confirmPick(date: Date) {
    const pickedPart =
      pickerMode === 'date' ? { localDate: toLocalDate(date) } : { localTime: toLocalTime(date) };
    onChange({ dateTime: { localDate, localTime, ...pickedPart } });
    setPickerMode(null);
  }

  function renderButton(mode: PickerMode, text: string) {
    return (
      <Touchable
        label={`${t(`form.${mode}`)}, ${text}`}
        className="shrink justify-center"
        onPress={() => {
          Keyboard.dismiss();
          setPickerMode(mode);
        }}
      >
        <View className="rounded-xl bg-surfaceInset px-3 py-1.5">
          <Text>{text}</Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View className="flex-row items-center gap-3 py-1">
      <Icon icon={Clock} size={20} color="textMuted" />
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        {renderButton('date', formatDayName(localDate))}
        {renderButton('time', formatTime(localTime))}
      </View>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={t(`form.${pickerMode}`)}
          value={value}
          // After a flight westwards, an entry's own date can be tomorrow.
          maximumDate={pickerMode === 'date' ? endOfDay(max([now, value])) : undefined}
          onConfirm={confirmPick}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </View>
  );
});
