import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useAppSelector } from '../../hooks/storeHooks';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { selectDeviceLocale } from '../../system/systemSlice';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../Button';
import type { DateTimePickerProps } from '../DateTimePicker';
import { Sheet } from '../Sheet';

/** Android's picker is a dialog with its own buttons. */
function AndroidPicker(props: DateTimePickerProps) {
  const { uses24HourClock } = useAppSelector(selectDeviceLocale);
  // The library reopens the dialog whenever its props change, which would reset the selection.
  const [picker] = useState(() => (
    <NativeDateTimePicker
      mode={props.mode}
      value={props.value}
      maximumDate={props.maximumDate}
      is24Hour={uses24HourClock}
      onValueChange={(_event, date) => props.onConfirm(date)}
      onDismiss={props.onCancel}
    />
  ));
  return picker;
}

/** iOS's picker is an inline view, so a sheet supplies the title and the confirmation. */
function IosPicker({ mode, title, value, maximumDate, onConfirm, onCancel }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { formatLocale } = useLocalization();
  const { colorScheme, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <View className="items-center">
        <NativeDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          maximumDate={maximumDate}
          // A time wheel without a locale follows the device's 12 or 24-hour setting.
          locale={mode === 'date' ? formatLocale : undefined}
          themeVariant={colorScheme}
          accentColor={colors.accent}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
      <Button label={t('actions.done')} onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
