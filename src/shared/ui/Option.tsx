import type { ReactNode } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import { playHaptic } from './playHaptic';
import { Touchable } from './Touchable';

interface OptionProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Layout, padding and radius. */
  className: string;
  children: ReactNode;
}

/** A bordered choice in a radio group. The thicker border marks the selection without relying on colour. */
export function Option({ label, isSelected, onSelect, className, children }: OptionProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      className={`border ${isSelected ? 'border-accent bg-accentSurface' : 'border-border bg-surface'} ${className}`}
      style={isSelected ? { boxShadow: `inset 0 0 0 1px ${colors.accent}` } : undefined}
    >
      {children}
    </Touchable>
  );
}
