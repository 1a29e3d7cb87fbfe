import { randomUUID } from 'node:crypto';
import {
  acceptBookingContract,
  cancelBookingContract,
  declineBookingContract,
  getBookingContract,
} from '@carpool/domain/contracts/booking-contract';
import { getThreadContract, listMessagesContract, listThreadsContract } from '@carpool/domain/contracts/chat-contract';
import { readMessagesEvent, sendMessageEvent } from '@carpool/domain/contracts/event-contract';
import {
  blockUserContract,
  listBlockedContract,
  reportMessageContract,
  reportUserContract,
  unblockUserContract,
} from '@carpool/domain/contracts/moderation-contract';
import { searchContract } from '@carpool/domain/contracts/search-contract';
import { deleteMeContract, updateMeContract } from '@carpool/domain/contracts/user-contract';
import { bookSeat } from '../../harness/booking-fixtures';
import { createPair } from '../../harness/chat-fixtures';
import { connectAs } from '../../harness/socket-client';
import { startTestApp, type TestApp } from '../../harness/test-app';

let server: TestApp;
beforeAll(async () => {
  server = await startTestApp();
});
afterAll(() => server.stop());

const DAY_MIN = 24 * 60;

async function trySend(user, threadId) {
  const socket = await connectAs(user);
  return (
    (await socket.attempt(sendMessageEvent, { threadId, clientId: randomUUID(), body: 'Hi' })).error?.code ?? 'sent'
  );
}

async function readLetters(user, afterMinutes = 0) {
  await server.advance(afterMinutes);
  return server.readOutbox(user.user.contact);
}

describe('threads', () => {
  test('a request opens the thread, and a second one on the same trip shares it', async () => {
    const { driver, passenger, trip, threadId, bookingId } = await createPair(server);
    const second = await bookSeat(passenger, trip, { seatNumbers: [2] });
    expect(second.threadId).toBe(threadId);
    const { threads } = await driver.call(listThreadsContract, {});
    expect(threads.map(({ kind }) => kind)).toEqual(['trip', 'support']);
    expect(threads[0]).toMatchObject({
      tripId: trip.id,
      memberIds: [driver.id, passenger.id],
      other: { id: passenger.id },
      ride: { bookingId, role: 'driver', status: 'requested', pickup: { city: 'Montréal' }, pickupAt: trip.departAt },
      unread: 2,
    });
    expect(JSON.stringify(threads)).not.toContain(passenger.user.contact);

    await driver.call(declineBookingContract, { id: bookingId });
    expect(await trySend(passenger, threadId)).toBe('sent');
    await passenger.call(cancelBookingContract, { id: second.id });
    expect(await trySend(driver, threadId)).toBe('thread_read_only');
    await bookSeat(passenger, trip);
    expect(await trySend(driver, threadId)).toBe('sent');
  });

  test('the Inbox is paged by latest activity', async () => {
    const { driver, passenger, trip, threadId } = await createPair(server);
    const later = await bookSeat(await server.createUser(), trip, { seatNumbers: [2] });
    await trySend(passenger, threadId);
    const first = await driver.call(listThreadsContract, { limit: 1 });
    const second = await driver.call(listThreadsContract, { limit: 1, cursor: first.nextCursor! });
    expect(first.threads).toMatchObject([{ id: threadId }, { kind: 'support' }]);
    expect(second.threads).toMatchObject([{ id: later.threadId }]);
    expect((await driver.attempt(listThreadsContract, { cursor: 'junk' })).status).toBe(400);
  });

  test('booking events arrive live as system lines, unread for the side that didn’t cause them', async () => {
    const { driver, passenger, threadId: id, bookingId } = await createPair(server);
    const socket = await connectAs(passenger);
    await driver.call(acceptBookingContract, { id: bookingId });
    await passenger.call(cancelBookingContract, { id: bookingId });
    expect(await socket.heard('message:new')).toMatchObject([
      { seq: 2, kind: 'system', body: 'Booking accepted', line: { code: 'accepted', bookingId } },
      { seq: 3, kind: 'system', line: { code: 'cancelled_by_passenger' } },
    ]);
    expect((await passenger.call(getThreadContract, { id })).unread).toBe(1);
    expect(await driver.call(getThreadContract, { id })).toMatchObject({ unread: 2, readOnly: 'ended' });
    const { messages } = await driver.call(listMessagesContract, { id }, { headers: { 'Accept-Language': 'fr-CA' } });
    expect(messages[0].body).toBe('Réservation demandée');
  });

  test('a thread stays writable for 14 days after the trip is completed', async () => {
    const { driver, passenger, threadId: id, bookingId } = await createPair(server);
    await driver.call(acceptBookingContract, { id: bookingId });
    const now = await server.advance(5 * DAY_MIN);
    const { lastMessage } = await passenger.call(getThreadContract, { id });
    expect(lastMessage?.line?.code).toBe('completed');
    await server.advance(14 * DAY_MIN - (+now - Date.parse(lastMessage!.sentAt)) / 60_000 - 1);
    expect(await trySend(passenger, id)).toBe('sent');
    await server.advance(2);
    expect(await trySend(passenger, id)).toBe('thread_read_only');
  });
});

describe('SMS and e-mail', () => {
  test('requests go out to the driver, and a decision in the passenger’s language', async () => {
    const { driver, passenger, trip, bookingId, threadId } = await createPair(server);
    await passenger.call(updateMeContract, { language: 'fr' });
    await bookSeat(await server.createUser('Demo Friend'), trip, { seatNumbers: [2] });
    const letters = await readLetters(driver);
    // The sweep's own timer may fall between the two requests.
    expect(letters.join()).toMatch(/Demo Passenger \(Montréal → Québec.*requested[^]*Demo Friend.*requested/);
    expect(await readLetters(passenger)).toEqual([]);
    await driver.call(acceptBookingContract, { id: bookingId });
    expect(await readLetters(passenger)).toEqual([
      expect.stringMatching(`Réservation acceptée.\n.*/app/thread/${threadId}`),
    ]);
    expect(await readLetters(driver)).toEqual(letters);
  });

  test('chat goes out once, after 10 minutes unread, unless it was read or the switch is off', async () => {
    const { driver, passenger, threadId } = await createPair(server);
    const sender = await connectAs(driver);
    for (const body of ['Secret one', 'Secret two']) await sender.send(threadId, body);
    expect(await readLetters(passenger, 9)).toEqual([]);
    const letters = await readLetters(passenger, 1);
    expect(letters).toEqual([expect.stringContaining('2 unread messages')]);
    expect(letters[0]).not.toContain('Secret');

    const { seq } = await sender.send(threadId, 'Read in time');
    await (await connectAs(passenger)).attempt(readMessagesEvent, { threadId, seq });
    expect(await readLetters(passenger, 30)).toEqual(letters);
    await passenger.call(updateMeContract, { outsideNotices: false });
    await sender.send(threadId, 'Never read');
    expect(await readLetters(passenger, 30)).toEqual(letters);
  });
});

describe('safety', () => {
  test('a block cancels the booking and bars messages, bookings and results both ways, until it is lifted', async () => {
    const { driver, passenger, trip, bookingId, threadId } = await createPair(server);
    const query = { from: 'montreal-qc', to: 'quebec-qc', date: trip.departAt.slice(0, 10), seats: 1, limit: 100 };
    const isFound = async () =>
      (await passenger.call(searchContract, query)).matches.some((match) => match.trip.id === trip.id);
    await driver.call(acceptBookingContract, { id: bookingId });
    await driver.call(blockUserContract, { id: passenger.id });

    const booking = await passenger.call(getBookingContract, { id: bookingId });
    expect(booking).toMatchObject({ status: 'cancelled', refundedCents: booking.totalCents });
    for (const user of [driver, passenger]) expect(await trySend(user, threadId)).toBe('blocked');
    await expect(bookSeat(passenger, trip)).rejects.toThrow(/gave 40[34]/);
    expect(await isFound()).toBe(false);
    expect((await driver.call(listBlockedContract, {})).people).toMatchObject([{ id: passenger.id }]);
    await passenger.call(unblockUserContract, { id: driver.id });
    expect(await trySend(passenger, threadId)).toBe('blocked');

    await driver.call(unblockUserContract, { id: passenger.id });
    expect(await isFound()).toBe(true);
    await bookSeat(passenger, trip);
    expect(await trySend(passenger, threadId)).toBe('sent');
  });

  test('a report keeps the one message for support, even once its author’s account is erased', async () => {
    const { driver, passenger, threadId: id } = await createPair(server);
    const { seq } = await (await connectAs(driver)).send(id, 'Pay me in cash');
    const complaint = { id, seq, reason: 'outside_payment' } as const;
    const report = await passenger.call(reportMessageContract, complaint);
    expect((await driver.attempt(reportMessageContract, complaint)).error?.code).toBe('own_account');
    expect((await (await server.createUser()).attempt(reportMessageContract, complaint)).status).toBe(404);
    expect((await passenger.attempt(reportMessageContract, { ...complaint, seq: 1 })).status).toBe(404);
    expect((await passenger.attempt(reportUserContract, { id: randomUUID(), reason: 'spam' })).status).toBe(404);

    await driver.call(deleteMeContract, { confirm: true });
    const { messages } = await passenger.call(listMessagesContract, { id });
    expect(messages[seq - 1]).toMatchObject({ kind: 'system', line: { code: 'erased' } });
    expect(await server.app.db.report.findUnique({ where: report })).toMatchObject({
      kind: 'message',
      subjectId: driver.id,
      excerpt: 'Pay me in cash',
      status: 'open',
    });
  });
});
