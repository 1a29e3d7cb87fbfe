// The contract that every payments adapter must pass, for any test runner. Run it on a test account: it moves money.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DECLINE_REASONS } from '@carpool/domain/contracts/payment-contract';
import type { Answer, IntentCall, PaymentsPort, ProcessorRecord } from './payments-port';

/** The processor's own test values. */
export interface TestTokens {
  card: string;
  declinedCard: string;
  account: string;
  failingAccount: string;
}

type Check = (port: PaymentsPort, tokens: TestTokens) => Promise<void>;

const CENTS = 4400;

const newCall = (amountCents = CENTS): { key: string; amountCents: number } => ({ key: randomUUID(), amountCents });
const callOn = (intentId: string, amountCents?: number): IntentCall => ({ ...newCall(amountCents), intentId });

async function findRecords(port: PaymentsPort, key: string): Promise<ProcessorRecord[]> {
  const found: ProcessorRecord[] = [];
  for await (const record of port.listRecords()) if (record.key === key) found.push(record);
  return found;
}

/** Makes a call twice at once and then again, as a double tap and a recovery would. A try may throw while another runs. */
async function approveRepeatedly<Approval>(call: () => Promise<Answer<Approval>>): Promise<Approval> {
  const tries = await Promise.allSettled([call(), call()]);
  const answer = await call();
  assert.ok(answer.ok, 'The call was declined.');
  for (const earlier of tries) if (earlier.status === 'fulfilled') assert.deepEqual(earlier.value, answer);
  return answer;
}

function assertDeclined(answer: Answer): void {
  assert.ok(!answer.ok, 'The call was approved.');
  assert.ok(DECLINE_REASONS.includes(answer.reason), `Give one of these reasons: ${DECLINE_REASONS.join(', ')}.`);
}

interface Intent {
  id: string;
  assertRecord(capturedCents: number, refundedCents: number, released: boolean): Promise<void>;
}

async function authorise(port: PaymentsPort, token: string): Promise<Intent> {
  const call = { ...newCall(), customerId: randomUUID(), token };
  const { intentId } = await approveRepeatedly(() => port.authorise(call));
  return {
    id: intentId,
    async assertRecord(capturedCents, refundedCents, released) {
      const records = (await findRecords(port, call.key)).filter((record) => record.kind === 'intent');
      assert.deepEqual(
        records.map((it) => [it.id, it.authorisedCents, it.capturedCents, it.refundedCents, it.released]),
        [[intentId, CENTS, capturedCents, refundedCents, released]],
      );
    },
  };
}

async function charge(port: PaymentsPort, token: string): Promise<Intent> {
  const intent = await authorise(port, token);
  const call = callOn(intent.id);
  await approveRepeatedly(() => port.capture(call));
  return intent;
}

export const PAYMENTS_CHECKS: Record<string, Check> = {
  async 'authorises once for a key, and takes nothing'(port, { card }) {
    await (await authorise(port, card)).assertRecord(0, 0, false);
  },

  async 'declines a card with a reason, and holds nothing on it'(port, { declinedCard }) {
    const call = { ...newCall(), customerId: randomUUID(), token: declinedCard };
    assertDeclined(await port.authorise(call));
    assertDeclined(await port.authorise(call));
    assert.deepEqual(await findRecords(port, call.key), []);
  },

  async 'captures once, and then refuses to release'(port, { card }) {
    const intent = await charge(port, card);
    assertDeclined(await port.release(callOn(intent.id)));
    await intent.assertRecord(CENTS, 0, false);
  },

  async 'releases under any key, and then refuses to capture'(port, { card }) {
    const intent = await authorise(port, card);
    assert.ok((await port.release(callOn(intent.id))).ok);
    assert.ok((await port.release(callOn(intent.id))).ok);
    assertDeclined(await port.capture(callOn(intent.id)));
    await intent.assertRecord(0, 0, true);
  },

  async 'refunds in parts, once for each key'(port, { card }) {
    const intent = await charge(port, card);
    for (const call of [callOn(intent.id, 400), callOn(intent.id, CENTS - 400)]) {
      await approveRepeatedly(() => port.refund(call));
    }
    await intent.assertRecord(CENTS, CENTS, false);
  },

  async 'never refunds more than it captured'(port, { card }) {
    assertDeclined(await port.refund(callOn((await authorise(port, card)).id, 1)));
    const intent = await charge(port, card);
    assertDeclined(await port.refund(callOn(intent.id, CENTS + 1)));
    await intent.assertRecord(CENTS, 0, false);
  },

  async 'pays out once for a key'(port, { account }) {
    const call = { ...newCall(), accountId: account };
    await approveRepeatedly(() => port.payout(call));
    const records = await findRecords(port, call.key);
    assert.deepEqual(
      records.map((record) => record.kind === 'payout' && record.amountCents),
      [CENTS],
    );
  },

  async 'fails a payout with a reason, and pays nothing'(port, { failingAccount }) {
    const call = { ...newCall(), accountId: failingAccount };
    assertDeclined(await port.payout(call));
    assert.deepEqual(await findRecords(port, call.key), []);
  },
};
