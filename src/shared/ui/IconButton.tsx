import type { LucideIcon } from 'lucide-react-native';
import { SHADOWS } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'text' },
  plain: { className: '', color: 'text' },
  onHeader: { className: 'bg-white/25', color: 'onHeader' },
  onDark: { className: 'bg-white/15', color: 'onDark' },
} as const;

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDirectional?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'surface',
  isDirectional,
  isDisabled,
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${className} ${isDisabled ? 'opacity-30' : ''}`}
      style={variant === 'surface' ? SHADOWS.card : undefined}
    >
      <Icon icon={icon} color={color} isDirectional={isDirectional} />
    </Touchable>
  );
}
