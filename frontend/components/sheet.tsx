// A panel that rises from the bottom, clear of the keyboard and the home bar.
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';
import { IconButton } from './button';
import { Text } from './text';

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Takes the whole height, so that a list which changes as one types doesn't jump. */
  tall?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ open, title, onClose, tall, footer, children }: SheetProps): ReactElement | null {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-black/50" onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
      >
        <View
          className={cx('w-full max-w-phone shrink self-center rounded-t-3xl bg-card', tall && 'grow')}
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
            <Text variant="heading" headingLevel={1} className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} tone="muted" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-5 pt-1">
            {children}
          </ScrollView>
          {footer ? <View className="gap-2 border-t border-line px-5 py-3">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
