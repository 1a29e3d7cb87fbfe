// The text of a row: a label, and a quieter line under it.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextTone } from './text';

export function RowLabel({ label, hint, tone }: { label: string; hint?: string; tone?: TextTone }): ReactElement {
  return (
    <View className="flex-1">
      <Text tone={tone} className="font-medium">
        {label}
      </Text>
      {hint !== undefined && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
