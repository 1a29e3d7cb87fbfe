// Report or block a person, from wherever they appear. Given a message, it reports that message.
import type { Message } from '@carpool/domain/contracts/chat-contract';
import { REPORT_REASONS } from '@carpool/domain/contracts/moderation-contract';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useBlock, useBlockedPeople, useReportForm, useUnblock, type Named } from '@/src/hooks/use-moderation';
import { useI18n } from '@/src/i18n/i18n';
import { Button } from './button';
import { RadioCard, RadioGroup } from './choice';
import { FormInput } from './input';
import { MenuGroup, MenuRow } from './menu';
import { FailureNotice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface ReportSheetProps {
  open: boolean;
  person: Named;
  message?: Message;
  onClose: () => void;
}

function ReportForm({ person, message, onClose }: Omit<ReportSheetProps, 'open'>): ReactElement {
  const { t } = useI18n();
  const { control, submit, isSubmitting, failure, formState } = useReportForm(person.id, message, onClose);
  const { field } = useController({ control, name: 'reason' });
  return (
    <Sheet
      open
      title={message ? t('chat.report.message') : t('chat.report.person', { name: person.name })}
      hasChanges={formState.dirtyFields.note}
      onClose={onClose}
      footer={
        <>
          <FailureNotice message={failure} />
          <Button label={t('chat.report.send')} disabled={!field.value} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Text variant="small" tone="muted">
        {t(message ? 'chat.report.messageHint' : 'chat.report.hint')}
      </Text>
      <RadioGroup label={t('chat.report.reason')}>
        {REPORT_REASONS.map((reason) => (
          <RadioCard
            key={reason}
            label={t(`chat.report.reasons.${reason}`)}
            selected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </RadioGroup>
      <FormInput control={control} name="note" label={t('chat.report.note')} multiline />
    </Sheet>
  );
}

function Choices({ person, message, onClose }: Omit<ReportSheetProps, 'open'>): ReactElement {
  const { t } = useI18n();
  const [isReporting, setReporting] = useState(message !== undefined);
  const isBlocked = useBlockedPeople().data?.people.some(({ id }) => id === person.id);
  const [block, unblock] = [useBlock(), useUnblock()];
  const toggleBlock = (): void => {
    (isBlocked ? unblock : block).mutate(person);
    onClose();
  };
  if (isReporting) return <ReportForm person={person} message={message} onClose={onClose} />;
  return (
    <Sheet open title={person.name} onClose={onClose}>
      <MenuGroup>
        <MenuRow
          icon={Flag}
          tone="amber"
          label={t('chat.report.action')}
          hint={t('chat.report.hint')}
          onPress={() => setReporting(true)}
        />
        <MenuRow
          icon={Ban}
          tone="red"
          label={t(isBlocked ? 'chat.block.unblock' : 'chat.block.action')}
          hint={isBlocked ? undefined : t('chat.block.hint')}
          onPress={toggleBlock}
        />
      </MenuGroup>
    </Sheet>
  );
}

export function ReportSheet({ open, ...props }: ReportSheetProps): ReactElement | null {
  return open ? <Choices {...props} /> : null;
}
