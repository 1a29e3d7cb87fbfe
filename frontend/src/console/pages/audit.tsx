// Everything that agents have done.
import { listAuditContract } from '@carpool/domain/contracts/console-record-contract';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { AuditRow } from '../components/audit-row';
import { Items, Page } from '../components/layout';
import { useList } from '../hooks/use-server';
import { useTexts } from '../i18n/texts';

export function AuditPage(): ReactElement {
  const t = useTexts();
  return (
    <Page title={t('menu.Audit')} hint={t('audit.hint')}>
      <Card>
        <Items list={useList(listAuditContract, { limit: 50 })} empty={t('audit.empty')}>
          {(entry) => <AuditRow entry={entry} />}
        </Items>
      </Card>
    </Page>
  );
}
