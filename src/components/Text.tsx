import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/tokens';

import { useTheme } from './Theme';

const VARIANT_CLASSES = {
  display: 'font-bold text-[30px] leading-[38px]',
  title: 'font-bold text-[24px] leading-[31px]',
  heading: 'font-semibold text-[18px] leading-[25px]',
  body: 'font-regular text-[16px] leading-[24px]',
  bodyStrong: 'font-semibold text-[16px] leading-[24px]',
  row: 'font-regular text-[15px] leading-[22px]',
  rowStrong: 'font-semibold text-[15px] leading-[22px]',
  detail: 'font-regular text-[13px] leading-[19px]',
  detailStrong: 'font-semibold text-[13px] leading-[19px]',
  label: 'font-semibold text-[12px] uppercase leading-[17px] tracking-[0.6px]',
  caption: 'font-semibold text-[12px] leading-[17px]',
  tab: 'font-semibold text-[11px] leading-[15px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isTitle = variant === 'display' || variant === 'title';

  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
      // Titles are large already; at full scale one word would be wider than a small phone.
      maxFontSizeMultiplier={isTitle ? 1.5 : undefined}
      {...props}
    />
  );
}
