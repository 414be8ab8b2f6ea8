import { useState } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** A unit after the value. */
  suffix?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** A labelled input with its hint or error below it. */
export function TextField({ suffix, hint, error, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const validBorderClass = isFocused ? 'border-accent' : 'border-control';
  const caption = error ?? hint;
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="caption" weight="medium">
        {inputProps.label}
      </Text>
      <View
        className={`min-h-14 flex-row items-center gap-2 rounded-chip border bg-surface px-4 ${error ? 'border-danger' : validBorderClass}`}
      >
        <TextInput {...inputProps} onFocus={() => setIsFocused(true)} onBlur={() => setIsFocused(false)} />
        {suffix && <Text color="textMuted">{suffix}</Text>}
      </View>
      {caption && (
        <Text variant="caption" color={error ? 'danger' : 'textMuted'}>
          {caption}
        </Text>
      )}
    </View>
  );
}
