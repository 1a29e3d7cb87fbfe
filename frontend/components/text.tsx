// All text, in the theme’s sizes and colours.
import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cx } from '@/src/utils/class-names';

const textClasses = cva('', {
  variants: {
    variant: {
      display: 'text-3xl font-extrabold tracking-tight',
      title: 'text-2xl font-bold tracking-tight',
      heading: 'text-lg font-bold',
      price: 'text-xl font-extrabold',
      strong: 'text-base font-semibold',
      body: 'text-base',
      label: 'text-sm font-semibold',
      small: 'text-sm',
      caption: 'text-xs font-medium',
    },
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      green: 'text-green',
      orange: 'text-orange',
      blue: 'text-blue',
      purple: 'text-purple',
      amber: 'text-amber',
      red: 'text-red',
      grey: 'text-grey',
      'on-primary': 'text-on-primary',
      'on-hero': 'text-on-hero',
      'on-hero-muted': 'text-on-hero-muted',
    },
  },
  defaultVariants: { variant: 'body', tone: 'ink' },
});

type TextProps = NativeTextProps & VariantProps<typeof textClasses> & { headingLevel?: 1 | 2 | 3 };
export type TextTone = NonNullable<TextProps['tone']>;

export function Text({ variant, tone, headingLevel, className, ...props }: TextProps): ReactElement {
  const heading = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  return <NativeText className={cx(textClasses({ variant, tone }), className)} {...heading} {...props} />;
}
