// Asks before something that can't be undone, and takes the reason for it.
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { Input } from '@/components/input';
import { FailureNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toast';
import { useI18n } from '@/src/i18n/i18n';
import { describeError } from '@/src/utils/api-error';

const MAX_REASON_LENGTH = 300;

export interface Opening {
  open: boolean;
  onClose: () => void;
}

interface ReasonSheetProps extends Opening {
  title: string;
  /** Says who will read the reason. */
  hint: string;
  suggestions?: string[];
  confirmLabel: string;
  doneMessage: string;
  onConfirm: (reason: string) => Promise<void>;
  /** What confirming will do. */
  children: ReactNode;
}

/** Keep it mounted while it is closed, so that what was typed is still there when it opens again. */
export function ReasonSheet({ open, onClose, suggestions, children, ...props }: ReasonSheetProps): ReactElement {
  const { t } = useI18n();
  const [reason, setReason] = useState('');
  const send = useMutation({
    mutationFn: () => props.onConfirm(reason),
    onSuccess: () => {
      showToast(props.doneMessage);
      onClose();
    },
  });
  const close = (): void => {
    if (send.isError) send.reset();
    onClose();
  };
  const footer = (
    <>
      <FailureNotice message={send.error ? describeError(send.error) : undefined} />
      <Button variant="emergency" label={props.confirmLabel} busy={send.isPending} onPress={() => send.mutate()} />
    </>
  );
  return (
    <Sheet open={open} title={props.title} onClose={close} footer={footer}>
      {children}
      <Input
        label={t('booking.reason.label')}
        hint={props.hint}
        value={reason}
        maxLength={MAX_REASON_LENGTH}
        onChangeText={setReason}
      />
      {suggestions && (
        <ChipRow>
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              selected={text === reason}
              onPress={() => setReason(text === reason ? '' : text)}
            />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}
