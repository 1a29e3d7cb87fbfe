// What the server needs of a card processor. Amounts are Canadian cents.
import type { DeclineReason } from '@carpool/domain/contracts/payment-contract';
import { loadAdapter } from '../utils/adapter-module';

/** The processor's own answer. A call that throws has an unknown result, and is made again with the same key. */
export type Answer<Approval = unknown> = ({ ok: true } & Approval) | { ok: false; reason: DeclineReason };

interface Call {
  /** A call with a key that was seen before does nothing again, and gives the first answer. */
  key: string;
  amountCents: number;
}

export type IntentCall = Call & { intentId: string };

export interface IntentRecord {
  kind: 'intent';
  id: string;
  /** The key of the call that authorised it. */
  key: string;
  authorisedCents: number;
  capturedCents: number;
  refundedCents: number;
  released: boolean;
}

export type ProcessorRecord = IntentRecord | ({ kind: 'payout' } & Call);

export interface PaymentsPort {
  authorise(call: Call & { customerId: string; token: string }): Promise<Answer<{ intentId: string }>>;
  capture(call: IntentCall): Promise<Answer>;
  /** Also approves when the authorisation has already lapsed or been released. */
  release(call: IntentCall): Promise<Answer>;
  refund(call: IntentCall): Promise<Answer>;
  payout(call: Call & { accountId: string }): Promise<Answer>;
  /** Every approved authorisation and every paid payout, in any order, for reconciling. */
  listRecords(): AsyncIterable<ProcessorRecord>;
}

export function loadPaymentsAdapter(modulePath: string): Promise<PaymentsPort> {
  const methods = ['authorise', 'capture', 'release', 'refund', 'payout', 'listRecords'] as const;
  return loadAdapter<PaymentsPort>('PAYMENTS_ADAPTER', modulePath, [...methods]);
}
