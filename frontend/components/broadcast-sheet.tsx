// A driver's one message to all passengers. It goes into each thread through the outbox, so it works offline too.
import { messageBodyField } from '@carpool/domain/contracts/chat-contract';
import { useEffect, type ReactElement } from 'react';
import * as z from 'zod';
import { useChat } from '@/src/hooks/use-chat';
import { useSchemaForm } from '@/src/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/i18n';
import { Button } from './button';
import { FormInput } from './input';
import { FailureNotice } from './notice';
import { Sheet } from './sheet';
import { showToast } from './toast';

const broadcastSchema = z.object({ body: messageBodyField });

interface BroadcastSheetProps {
  open: boolean;
  threadIds: readonly string[];
  onClose: () => void;
}

export function BroadcastSheet({ open, threadIds, onClose }: BroadcastSheetProps): ReactElement {
  const { t } = useI18n();
  const chat = useChat();
  // Two bookings of one passenger share a thread.
  const recipients = [...new Set(threadIds)];
  const count = recipients.length;
  const form = useSchemaForm(broadcastSchema, { body: '' }, async ({ body }): Promise<void> => {
    await Promise.all(recipients.map((threadId) => chat.send(threadId, body)));
    onClose();
    showToast(t(chat.store.getState().connected ? 'chat.broadcast.done' : 'chat.willSend', { count }));
  });
  // Closing the sheet keeps the text; only sending clears it.
  const {
    reset,
    formState: { isSubmitSuccessful },
  } = form;
  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);
  return (
    <Sheet
      open={open}
      title={t('chat.broadcast.title')}
      onClose={onClose}
      footer={<Button label={t('chat.broadcast.send', { count })} busy={form.isSubmitting} onPress={form.submit} />}
    >
      <FormInput
        control={form.control}
        name="body"
        label={t('chat.message')}
        hint={t('chat.broadcast.hint')}
        multiline
        autoFocus
      />
      <FailureNotice message={form.failure} />
    </Sheet>
  );
}
