// A labelled number with minus and plus.
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/src/hooks/use-text-scale';
import { useI18n } from '@/src/i18n/i18n';
import { IconButton } from './button';
import { RowLabel } from './row-label';
import { Text } from './text';

/** With less room the buttons go under the label, whose words would otherwise break. */
const MIN_LABEL_WIDTH = 60;

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value with its unit, where it has one. */
  valueLabel?: string;
  onChange: (value: number) => void;
}

export function Stepper({ label, hint, value, min, max, step = 1, valueLabel, onChange }: StepperProps): ReactElement {
  const { t } = useI18n();
  const textScale = useTextScale();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <View className="flex-1 flex-row" style={{ minWidth: MIN_LABEL_WIDTH * textScale }}>
        <RowLabel label={label} hint={hint} />
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Minus}
          label={t('common.decrease', { label })}
          tone="green"
          className="bg-green-tint"
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="heading" aria-live="polite" className="min-w-7 text-center">
          {valueLabel ?? value}
        </Text>
        <IconButton
          icon={Plus}
          label={t('common.increase', { label })}
          tone="green"
          className="bg-green-tint"
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}
