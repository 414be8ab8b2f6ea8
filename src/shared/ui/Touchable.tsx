import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'aria-label' | 'accessibilityLabel'> {
  /** What a screen reader says instead of the children. */
  label: string;
}

/** The base of everything pressable: labelled, at least 44 pt high, and dimmed while pressed. */
export function Touchable({ label, role = 'button', className = '', ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-11 active:opacity-60 ${className}`}
      {...props}
    />
  );
}
