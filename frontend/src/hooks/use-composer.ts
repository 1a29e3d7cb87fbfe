// A thread's draft, and sending it.
import { MAX_MESSAGE_CHARACTERS, countCharacters, isBlank } from '@carpool/domain/rules/message-rules';
import { showError } from '@/components/toast';
import { haptics } from '../ports/haptics';
import { useChat, useChatState } from './use-chat';

interface Composing {
  draft: string;
  /** Negative once the draft is too long. */
  charactersLeft: number;
  canSend: boolean;
  setDraft: (text: string) => void;
  sendDraft: () => void;
  send: (body: string) => void;
}

export function useComposer(threadId: string): Composing {
  const chat = useChat();
  const draft = useChatState(({ drafts }) => drafts[threadId] ?? '');
  const charactersLeft = MAX_MESSAGE_CHARACTERS - countCharacters(draft.trim());
  const canSend = !isBlank(draft) && charactersLeft >= 0;
  const send = (body: string): void => {
    haptics.select();
    chat.send(threadId, body).catch(showError);
  };
  return {
    draft,
    charactersLeft,
    canSend,
    send,
    setDraft: (text) => chat.setDraft(threadId, text),
    sendDraft() {
      if (!canSend) return;
      send(draft.trim());
      chat.setDraft(threadId, '');
    },
  };
}
