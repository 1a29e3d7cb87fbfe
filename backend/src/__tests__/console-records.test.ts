import { reportNoShowContract } from '@carpool/domain/contracts/booking-contract';
import { listHeldEarningsContract } from '@carpool/domain/contracts/console-queue-contract';
import * as records from '@carpool/domain/contracts/console-record-contract';
import { getEarningsContract } from '@carpool/domain/contracts/earnings-contract';
import type { UserClient } from '../../harness/api-client';
import { bookSeat, readIntents } from '../../harness/booking-fixtures';
import { createScene } from '../../harness/samples/scene';
import { createAgent, startTestApp, type TestApp } from '../../harness/test-app';
import { reconcile } from '../service/reconcile-service';
import { provisionUser } from '../service/user-service';

let server: TestApp;
let agent: UserClient;
let marie: UserClient;
beforeAll(async () => {
  server = await startTestApp();
  agent = await createAgent(server);
  marie = await server.createUser('Marie-Ève L’Écuyer', '514 555-0142');
  await server.createUser('Marie Tremblay', 'marie@example.com');
});
afterAll(() => server.stop());

const reason = 'The driver was late';
const find = (q: string) => agent.call(records.findRecordsContract, { q });
const readLog = async (userId: string) => (await agent.call(records.listAuditContract, { userId })).items;

describe('search', () => {
  test.each(['marie eve', 'ECUYER', "l'ecu mar", ' Ève ', '(514) 555 0142', '+15145550142'])('%s', async (q) => {
    expect((await find(q)).users.map(({ id }) => id)).toEqual([marie.id]);
  });

  test.each([
    ['mar', 2],
    ['Marie@Example.com ', 1],
    ['arie', 0],
    ['%%', 0],
    ["':* | !x \\", 0],
  ])('%s finds %d', async (q, count) => {
    expect((await find(q)).users).toHaveLength(count);
  });

  test('an id or a link finds its user, trip or booking', async () => {
    const { id, tripId, passengerId } = await (await createScene(server, agent)).request();
    expect(await find(id.toUpperCase())).toMatchObject({ users: [], trip: null, booking: { id } });
    expect(await find(`${server.url}/app/trip/${tripId}?seats=1`)).toMatchObject({ trip: { id: tripId } });
    expect(await find(passengerId)).toMatchObject({ users: [{ id: passengerId }] });
  });
});

describe('refunds', () => {
  test('parallel refunds never pass what was paid, and each one made has its entry', async () => {
    const scene = await createScene(server, agent);
    const { id, totalCents } = await scene.booking();
    const amountCents = Math.floor(totalCents * 0.4);
    const attempts = await Promise.all(
      Array.from({ length: 6 }, () => agent.attempt(records.refundBookingContract, { id, amountCents, reason })),
    );
    expect(attempts.map(({ error }) => error?.code).filter(Boolean)).toEqual(Array(4).fill('refund_too_large'));
    const entry = { action: 'refunded', agent: { id: agent.id }, bookingId: id, amountCents, reason };
    expect(await readLog(scene.passenger.id)).toMatchObject([entry, entry]);

    const { refundableCents } = await agent.call(records.getBookingRecordContract, { id });
    await agent.call(records.refundBookingContract, { id, amountCents: refundableCents, reason });
    expect((await agent.call(records.getBookingRecordContract, { id })).status).toBe('refunded');
    expect(await readIntents(scene.passenger)).toMatchObject([{ refundedCents: totalCents }]);
    expect((await reconcile(server.app)).differences).toEqual([]);
  });

  test('a refund needs a reason, a captured payment and an agent who is neither side', async () => {
    const scene = await createScene(server, agent);
    const refund = { id: (await scene.request()).id, amountCents: 100, reason };
    expect((await agent.attempt(records.refundBookingContract, refund)).error.code).toBe('nothing_to_refund');
    await scene.booking();
    const blank = await agent.attempt(records.refundBookingContract, { ...refund, reason: ' ' });
    expect(Object.keys(blank.error.fields)).toEqual(['reason']);
    for (const side of [scene.passenger, scene.driver]) {
      await provisionUser(server.app, side.user.contact, { isAgent: true });
      expect((await side.attempt(records.refundBookingContract, refund)).error.code).toBe('own_case');
      const hold = await side.attempt(records.decideEarningContract, { ...refund, decision: 'hold' });
      expect(hold.error.code).toBe('own_case');
    }
    expect(await readLog(scene.passenger.id)).toEqual([]);
  });
});

test.each([
  ['release', 'earning_released', 1],
  ['withhold', 'earning_withheld', 0],
] as const)('a held earning waits until an agent says %s', async (decision, action, share) => {
  const scene = await createScene(server, agent);
  const { id, subtotalCents } = await scene.completedBooking();
  await scene.passenger.call(reportNoShowContract, { id });
  const listHeld = async () => (await agent.call(listHeldEarningsContract, {})).items.map((booking) => booking.id);
  await server.advance(25 * 60);
  expect(await listHeld()).toContain(id);
  await agent.call(records.decideEarningContract, { id, decision, reason });
  await server.advance(25 * 60);
  expect(await listHeld()).not.toContain(id);
  expect((await scene.driver.call(getEarningsContract, {})).balanceCents).toBe(share * subtotalCents);
  expect(await readLog(scene.driver.id)).toMatchObject([{ action, amountCents: subtotalCents }]);
});

test('a campaign is used, counted and ended once', async () => {
  const draft = { code: ' winter 10', percentOff: 10, listed: false };
  const late = await agent.attempt(records.createCampaignContract, { ...draft, validUntil: '2020-01-01' });
  expect(late.error.code).toBe('ends_in_the_past');
  const { code } = await agent.call(records.createCampaignContract, draft);
  const scene = await createScene(server, agent);
  await bookSeat(scene.passenger, await scene.trip(), { promoCode: 'Winter10' });
  await agent.call(records.endCampaignContract, { code });
  expect((await agent.attempt(records.endCampaignContract, { code })).error.code).toBe('already_done');
  const { items } = await agent.call(records.listCampaignsContract, {});
  expect(items).toMatchObject([{ code: 'WINTER10', usedCount: 1, ended: true }]);

  const newest = await agent.call(records.listAuditContract, { limit: 1 });
  const earlier = await agent.call(records.listAuditContract, { limit: 1, cursor: newest.nextCursor });
  expect([...newest.items, ...earlier.items]).toMatchObject([
    { action: 'campaign_ended', promoCode: code },
    { action: 'campaign_created', promoCode: code },
  ]);
});

test.each(["UPDATE audit_entries SET reason = ''", 'DELETE FROM audit_entries', 'TRUNCATE audit_entries'])(
  'the database refuses %s',
  async (statement) => {
    await expect(server.app.db.$executeRawUnsafe(statement)).rejects.toThrow('append-only');
  },
);
