// The field at the bottom of a thread, with quick replies; or why the thread can't be written to.
import type { Thread } from '@carpool/domain/contracts/chat-contract';
import { threadBlocked, threadEnded } from '@carpool/domain/refusals/chat-refusals';
import { mentionsOutsidePayment } from '@carpool/domain/rules/message-rules';
import Lock from 'lucide-react-native/icons/lock';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useColours } from '@/src/hooks/use-colours';
import { useComposer } from '@/src/hooks/use-composer';
import { useI18n } from '@/src/i18n/i18n';
import { FIELD_CLASSES } from '../thread.style';

const QUICK_REPLIES = ['here', 'late', 'onMyWay', 'where', 'thanks'] as const;
const COUNT_DOWN_FROM = 100;
const IS_WEB = Platform.OS === 'web';

/** In a browser Enter sends and Shift+Enter breaks the line. A phone's return key always breaks it. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as { key: string; shiftKey?: boolean; isComposing?: boolean };
  return IS_WEB && key === 'Enter' && !shiftKey && !isComposing;
}

export function Composer({ thread }: { thread: Thread }): ReactElement {
  const { t, language } = useI18n();
  const colours = useColours();
  const { draft, charactersLeft, canSend, setDraft, sendDraft, send } = useComposer(thread.id);
  const isTrip = thread.kind === 'trip';
  if (thread.readOnly) {
    const { text } = thread.readOnly === 'blocked' ? threadBlocked() : threadEnded();
    return <Notice tone="grey" icon={Lock} message={text[language]} className="m-3 mt-1" />;
  }
  return (
    <View className="gap-2 border-t border-line bg-card py-2">
      {isTrip && draft === '' && (
        <ChipRow scroll>
          {QUICK_REPLIES.map((reply) => (
            <Chip key={reply} label={t(`chat.quick.${reply}`)} onPress={() => send(t(`chat.quick.${reply}`))} />
          ))}
        </ChipRow>
      )}
      {isTrip && mentionsOutsidePayment(draft) && (
        <Notice tone="amber" icon={ShieldAlert} message={t('chat.payInApp')} className="mx-4 p-3" />
      )}
      {charactersLeft <= COUNT_DOWN_FROM && (
        <Text aria-live="polite" variant="caption" tone={charactersLeft < 0 ? 'red' : 'muted'} className="px-5">
          {t(charactersLeft < 0 ? 'chat.tooLong' : 'chat.charactersLeft', { count: Math.abs(charactersLeft) })}
        </Text>
      )}
      <View className="flex-row items-end gap-2 px-4">
        <TextInput
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colours.muted}
          multiline
          className={FIELD_CLASSES}
          value={draft}
          onChangeText={setDraft}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            sendDraft();
          }}
        />
        <IconButton
          icon={SendHorizontal}
          tone="on-primary"
          label={t('chat.send')}
          className="bg-primary"
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
