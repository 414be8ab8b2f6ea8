import { isValid } from 'date-fns/isValid';
import { min } from 'date-fns/min';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toDate, toLocalDate, toLocalTime } from '../../src/shared/date/localDate';
import { Button, Sheet, TextField } from '../../src/shared/ui';
import type { DateTimePickerProps } from '../../src/shared/ui/DateTimePicker';

/** Takes the value as text, in a field labelled `YYYY-MM-DD` or `HH:mm`. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(mode === 'date' ? toLocalDate(value) : toLocalTime(value));
  const date = mode === 'date' ? toDate(text, toLocalTime(value)) : toDate(toLocalDate(value), text);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <TextField label={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'} value={text} onChangeText={setText} />
      <Button
        label={t('actions.done')}
        isDisabled={!isValid(date)}
        onPress={() => onConfirm(min([date, maximumDate ?? date]))}
      />
    </Sheet>
  );
}
