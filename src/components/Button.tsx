import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './Theme';
import { useGlowStyle } from './useGlowStyle';

const VARIANTS = {
  primary: { className: 'border-accentFill bg-accentFill', color: 'onFill' },
  secondary: { className: 'border-border bg-control', color: 'foreground' },
  danger: { className: 'border-dangerFill bg-dangerFill', color: 'onFill' },
  disabled: { className: 'border-border bg-border', color: 'muted' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  /** A mark that the icon font lacks. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const glowStyle = useGlowStyle();
  const appearance = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-full border px-5 py-2 active:opacity-80',
        appearance.className,
        className,
      )}
      style={appearance === VARIANTS.primary && glowStyle}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[appearance.color]} />}
      {!isLoading && leading}
      {icon && !isLoading && <Icon name={icon} color={appearance.color} size={20} />}
      <Text variant="bodyStrong" color={appearance.color} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && !isLoading && (
        <Icon name={trailingIcon} color={appearance.color} size={20} />
      )}
    </Pressable>
  );
}
