// Reports of a message, a user or a no-show.
import {
  decideReportContract,
  listReportsContract,
  REPORT_OUTCOMES,
  type OpenReport,
} from '@carpool/domain/contracts/console-queue-contract';
import type { ReactElement } from 'react';
import { Card, Divider } from '@/components/card';
import { Text } from '@/components/text';
import { useI18n } from '@/src/i18n/i18n';
import { joinDetails } from '@/src/i18n/ride-text';
import { AccountSummary } from '../components/account-summary';
import { BookingMoney } from '../components/booking-money';
import { Decisions, type Decision } from '../components/decisions';
import { Column, Columns, Fact, Items, Page } from '../components/layout';
import { BookingRow } from '../components/rides';
import { decide } from '../console-api';
import { useList } from '../hooks/use-server';
import { namePerson, useMoment, useTexts } from '../i18n/texts';

function ReportCard({ report }: { report: OpenReport }): ReactElement {
  const [t, app, toMoment] = [useTexts(), useI18n(), useMoment()];
  const { id, kind, reason, note, excerpt, reporter, subject, booking, createdAt } = report;
  const options = REPORT_OUTCOMES.map((outcome): Decision => ({
    label: t(`reports.${outcome}.label`),
    hint: t(`reports.${outcome}.hint`, { name: namePerson(subject, t) }),
    grave: outcome === 'suspended',
    run: (values, key) => decide(decideReportContract, { id, outcome, ...values }, key),
  }));
  return (
    <Card
      title={joinDetails([t(`reports.kinds.${kind}`), reason !== null && app.t(`chat.report.reasons.${reason}`)])}
      action={
        <Text variant="small" tone="muted">
          {toMoment(createdAt)}
        </Text>
      }
    >
      <Columns>
        <Column>
          <AccountSummary label={t('reports.subject')} account={subject} />
          <AccountSummary label={t('reports.reporter')} account={reporter} />
        </Column>
        <Column>
          {excerpt !== null && <Fact label={t('reports.excerpt')}>{excerpt}</Fact>}
          {note !== '' && <Fact label={t('reports.note')}>{note}</Fact>}
          {booking && <BookingRow booking={booking} />}
          {booking && <BookingMoney booking={booking} />}
        </Column>
      </Columns>
      <Divider />
      <Decisions options={options} />
    </Card>
  );
}

export function ReportsPage(): ReactElement {
  const t = useTexts();
  return (
    <Page title={t('menu.Reports')} hint={t('reports.hint')}>
      <Items list={useList(listReportsContract, {})} empty={t('reports.empty')}>
        {(report) => <ReportCard report={report} />}
      </Items>
    </Page>
  );
}
