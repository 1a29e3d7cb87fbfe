// Reporting a person or a message, and blocking or unblocking a person.
import type { Message } from '@carpool/domain/contracts/chat-contract';
import { complaintSchema, type Complaint } from '@carpool/domain/contracts/moderation-contract';
import type { Person } from '@carpool/domain/contracts/user-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { confirm } from '@/components/confirm-dialog';
import { showToast } from '@/components/toast';
import { blockedQuery, report, setBlocked } from '../api/moderation-api';
import { useI18n } from '../i18n/i18n';
import { useAction, type Action } from './use-action';
import { useSchemaForm, type SchemaForm } from './use-schema-form';

export type Named = Pick<Person, 'id' | 'name'>;

export function useBlockedPeople(): UseQueryResult<{ people: Person[] }> {
  return useQuery(blockedQuery);
}

export function useBlock(): Action<Named> {
  const { t } = useI18n();
  return useAction(async ({ id, name }: Named) => {
    const agreed = await confirm({
      title: t('chat.block.question', { name }),
      message: t('chat.block.consequence'),
      confirmLabel: t('chat.block.action'),
      destructive: true,
    });
    if (!agreed) return;
    await setBlocked(id, true);
    showToast(t('chat.block.done', { name }));
  });
}

export function useUnblock(): Action<Named> {
  const { t } = useI18n();
  return useAction(async ({ id, name }: Named) => {
    await setBlocked(id, false);
    showToast(t('chat.block.lifted', { name }));
  });
}

export function useReportForm(
  userId: string,
  message: Message | undefined,
  onSent: () => void,
): SchemaForm<z.input<typeof complaintSchema>, Complaint> {
  const { t } = useI18n();
  return useSchemaForm(complaintSchema, { note: '' }, async (complaint) => {
    await report(userId, complaint, message);
    onSent();
    showToast(t('chat.report.done'));
  });
}
