// A quiet line that says what happens to payment details.
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

export function PrivacyNote({ message }: { message: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={ShieldCheck} size={16} />
      <Text variant="caption" tone="muted" className="shrink">
        {message}
      </Text>
    </View>
  );
}
