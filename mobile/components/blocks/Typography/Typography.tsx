import {type FC} from 'react';
import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';
import {mergeClasses} from '@/utils/mergeClasses';

const VARIANT_CLASSES = {
  display: 'font-display text-[40px]',
  title: 'font-display text-[28px]',
  figure: 'font-display text-[24px]',
  heading: 'font-strong text-[17px]',
  strong: 'font-strong text-[15px]',
  body: 'font-regular text-[15px]',
  label: 'font-strong text-[13px]',
  caption: 'font-regular text-[13px]',
};

// NativeWind drops fixed line heights on phones, so they are styles.
const VARIANT_STYLES: Partial<Record<keyof typeof VARIANT_CLASSES, TextStyle>> = {body: {lineHeight: 21}, caption: {lineHeight: 18}};

const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  good: 'text-good',
  waiting: 'text-waiting',
  card: 'text-card',
  white: 'text-white',
  black: 'text-black',
  'hero-muted': 'text-hero-muted',
};

export type TextTone = keyof typeof TONE_CLASSES;

interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Defaults to `muted` for captions and to `ink` otherwise. */
  tone?: TextTone;
}

export const Typography: FC<TypographyProps> = ({variant = 'body', tone = variant === 'caption' ? 'muted' : 'ink', className, style, ...rest}) => (
  <Text
    maxFontSizeMultiplier={2}
    className={mergeClasses(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
    style={{...VARIANT_STYLES[variant], ...StyleSheet.flatten(style)}}
    {...rest}
  />
);
