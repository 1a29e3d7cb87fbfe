// Turns the device's positions into one ping every 15 s, and keeps them in storage until the server has them.
import {
  MAX_PINGS_PER_BATCH,
  sendSharePingsContract,
  sendTripPingsContract,
  type Feed,
  type Ping,
} from '@carpool/domain/contracts/tracking-contract';
import { PING_EVERY_MS } from '@carpool/domain/rules/tracking-rules';
import { SECOND_MS } from '@carpool/domain/utils/duration';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { call } from '../api/client';
import { createTracker } from '../ports/background-tracker';
import type { TimedPosition } from '../ports/tracker-port';
import { onSignOut } from '../store/session-store';
import { isRefusal } from '../utils/api-error';

const STORAGE_KEY = 'ping-queue';
/** A fix that comes a moment early is not worth waiting a whole interval for the next. */
const MIN_GAP_MS = PING_EVERY_MS - SECOND_MS;
const CONTRACTS = { trip: sendTripPingsContract, share: sendSharePingsContract };
/** Sixteen hours of a trip. A link shows only the latest position. */
const MAX_KEPT = { trip: 4 * MAX_PINGS_PER_BATCH, share: 1 };
const BAD_BATCH = 400;
const FEED_ENDED = [403, 404, 409, 410];

type Outlet = Feed & { pings: Ping[] };

interface Queue {
  outlets: Outlet[];
  /** How far the server's clock is ahead of the device's. */
  skewMs: number;
  lastAtMs: number;
}

let loading: Promise<Queue> | undefined;
let sending = Promise.resolve();

function load(): Promise<Queue> {
  return (loading ??= AsyncStorage.getItem(STORAGE_KEY).then((json) =>
    json ? (JSON.parse(json) as Queue) : { outlets: [], skewMs: 0, lastAtMs: 0 },
  ));
}

async function save(queue: Queue): Promise<void> {
  if (queue.outlets.length > 0) return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(queue));
  await Promise.all([AsyncStorage.removeItem(STORAGE_KEY), tracker.stop()]);
}

/** With no signal it gives up until the next position. The server ignores a batch that it gets twice. */
async function drain(queue: Queue, outlet: Outlet): Promise<void> {
  while (outlet.pings.length > 0) {
    const pings = outlet.pings.slice(0, MAX_PINGS_PER_BATCH);
    try {
      await call(CONTRACTS[outlet.kind], { id: outlet.id, pings });
    } catch (error) {
      const status = isRefusal(error) ? error.status : 0;
      if (FEED_ENDED.includes(status)) queue.outlets = queue.outlets.filter((other) => other !== outlet);
      if (status !== BAD_BATCH) return;
    }
    outlet.pings = outlet.pings.filter((ping) => !pings.includes(ping));
  }
}

/** Sends take turns, so that a slow one isn't doubled by the next position. */
function send(queue: Queue): Promise<void> {
  const run = async (): Promise<void> => {
    await Promise.all(queue.outlets.map((outlet) => drain(queue, outlet)));
    await save(queue);
  };
  return (sending = sending.then(run, run));
}

async function record(positions: TimedPosition[]): Promise<void> {
  const queue = await load();
  const pings: Ping[] = [];
  for (const { lat, lng, atMs } of positions) {
    // The device's clock may have been set back.
    if (Math.abs(atMs - queue.lastAtMs) < MIN_GAP_MS) continue;
    queue.lastAtMs = atMs;
    pings.push({ lat, lng, at: new Date(atMs + queue.skewMs).toISOString() });
  }
  if (pings.length === 0) return;
  for (const outlet of queue.outlets) outlet.pings = [...outlet.pings, ...pings].slice(-MAX_KEPT[outlet.kind]);
  await save(queue);
  await send(queue);
}

const tracker = createTracker(record);

/** Tracks the device while there are feeds, and stops when there are none. Rejects if the device can't start. */
export async function followFeeds(feeds: Feed[], skewMs: number): Promise<void> {
  const queue = await load();
  queue.outlets = feeds.map((feed) => queue.outlets.find(({ id }) => id === feed.id) ?? { ...feed, pings: [] });
  queue.skewMs = skewMs;
  await save(queue);
  if (feeds.length === 0) return;
  void send(queue);
  await tracker.start();
}

onSignOut(() => void followFeeds([], 0));
