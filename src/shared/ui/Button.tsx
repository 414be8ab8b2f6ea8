import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  soft: { className: 'bg-accentSurface', color: 'accent' },
  surface: { className: 'border border-border bg-surface', color: 'text' },
  plain: { className: '', color: 'accent' },
  danger: { className: 'bg-dangerSurface', color: 'danger' },
  onDark: { className: 'bg-white/15', color: 'onDark' },
} as const;

const DISABLED_STYLE = { className: 'bg-border', color: 'textMuted' } as const;

const SIZE_CLASSES = { large: 'min-h-14 rounded-button px-5', small: 'rounded-chip px-3.5' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps) {
  const style = isDisabled && variant === 'primary' ? DISABLED_STYLE : VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 py-2 ${SIZE_CLASSES[size]} ${style.className} ${className}`}
    >
      {isBusy ? <Spinner color={style.color} /> : icon && <Icon icon={icon} size={18} color={style.color} />}
      <Text
        variant={size === 'large' ? 'body' : 'caption'}
        weight="semibold"
        color={style.color}
        className="min-w-0 shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
