// A panel that rises from the bottom, clear of the keyboard and the home bar.
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '@/src/i18n/i18n';
import { cx } from '@/src/utils/class-names';
import { Button, IconButton } from './button';
import { Text } from './text';

interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Takes the whole height, so that a list which changes as one types doesn't jump. */
  tall?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Closing would lose what was typed, so it asks first. */
  hasChanges?: boolean;
  children: ReactNode;
}

/** Asked inside the sheet, which would cover the app's dialog. */
function DiscardQuestion({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <View role="alert" className="gap-2">
      <Text variant="heading">{t('common.discard.title')}</Text>
      <Text tone="muted" className="pb-1">
        {t('common.discard.message')}
      </Text>
      <Button variant="emergency" label={t('common.discard.yes')} onPress={onDiscard} />
      <Button variant="outline" label={t('common.discard.no')} onPress={onKeep} />
    </View>
  );
}

export function Sheet({ open, ...props }: SheetProps): ReactElement | null {
  return open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, tall, footer, hasChanges, children }: Omit<SheetProps, 'open'>): ReactElement {
  const { t } = useI18n();
  const insets = useSafeAreaInsets();
  const [isAsking, setAsking] = useState(false);
  const close = hasChanges ? () => setAsking(!isAsking) : onClose;
  const bottom = isAsking ? <DiscardQuestion onDiscard={onClose} onKeep={() => setAsking(false)} /> : footer;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={close}
    >
      <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-black/50" onPress={close} />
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
            <IconButton icon={X} label={t('common.close')} tone="muted" onPress={close} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-5 pt-1">
            {children}
          </ScrollView>
          {bottom ? <View className="gap-2 border-t border-line px-5 py-3">{bottom}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
