// Pill buttons, and round ones that hold only an icon.
import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import type { Colour } from '@/config/theme';
import { cx } from '@/src/utils/class-names';
import { Icon, type LucideIcon } from './icon';
import { Spinner } from './spinner';
import { Tappable, type TappableProps } from './tappable';
import { Text, type TextTone } from './text';

const buttonClasses = cva('flex-row items-center justify-center gap-2 rounded-full py-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-green-tint',
      outline: 'border border-edge bg-card',
      ghost: '',
      danger: 'bg-red-tint',
      emergency: 'bg-red',
      dashed: 'rounded-2xl border border-dashed border-edge',
      hero: 'bg-black/20',
    },
    size: { large: 'min-h-[54px] px-6', small: 'px-4' },
  },
});

type Variant = NonNullable<VariantProps<typeof buttonClasses>['variant']>;

const LABEL_TONES: Record<Variant, TextTone> = {
  primary: 'on-primary',
  secondary: 'green',
  outline: 'ink',
  ghost: 'green',
  danger: 'red',
  emergency: 'on-primary',
  dashed: 'green',
  hero: 'on-hero',
};

interface ButtonProps extends TappableProps {
  label: string;
  variant?: Variant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and takes no more taps. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  busy,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const tone = disabled ? 'muted' : LABEL_TONES[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={cx(buttonClasses({ variant, size }), disabled && variant !== 'ghost' && 'bg-grey-tint', className)}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} tone={tone} size={size === 'large' ? 20 : 18} />}
      <Text variant={size === 'large' ? 'strong' : 'label'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  tone?: Colour;
}

export function IconButton({ icon, label, tone = 'ink', className, ...props }: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      className={cx('items-center justify-center rounded-full', props.disabled && 'opacity-40', className)}
      {...props}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Tappable>
  );
}
