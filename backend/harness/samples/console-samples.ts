// Samples for the support console.
import { randomUUID } from 'node:crypto';
import { reportNoShowContract } from '@carpool/domain/contracts/booking-contract';
import * as queues from '@carpool/domain/contracts/console-queue-contract';
import * as records from '@carpool/domain/contracts/console-record-contract';
import { reportUserContract } from '@carpool/domain/contracts/moderation-contract';
import { sendSosContract } from '@carpool/domain/contracts/safety-contract';
import { submitIdentityContract } from '@carpool/domain/contracts/user-contract';
import { createIdPhotos, queueCheck, writeToSupport } from '../console-fixtures';
import { createPicture } from '../pictures';
import { sample, type Sample } from './sample';
import type { Scene } from './scene';

const reason = 'Checked with both sides';
const draftCampaign = (): { code: string; percentOff: number; listed: boolean } => ({
  code: randomUUID(),
  percentOff: 10,
  listed: false,
});

async function raiseSos(s: Scene): Promise<{ id: string }> {
  return { id: (await s.passenger.call(sendSosContract, { id: (await s.ride()).id, lat: 45.6, lng: -73.4 })).id };
}

async function report(s: Scene): Promise<{ id: string }> {
  return s.passenger.call(reportUserContract, { id: s.driver.id, reason: 'spam' });
}

/** The agent reads a queue that has something in it. */
function queueSample(contract: Sample['contract'], fill: (s: Scene) => unknown): Sample {
  return sample(contract, async (s) => {
    await fill(s);
    return [s.agent, {}];
  });
}

export const consoleSamples: Sample[] = [
  queueSample(queues.countQueuesContract, report),
  queueSample(queues.listChatsContract, (s) => writeToSupport(s.passenger)),
  sample(queues.getChatContract, async (s) => [s.agent, { id: (await writeToSupport(s.passenger)).threadId }]),
  sample(queues.claimChatContract, async (s) => [s.agent, { id: (await writeToSupport(s.passenger)).threadId }]),
  sample(queues.closeChatContract, async (s) => {
    const { threadId, seq } = await writeToSupport(s.passenger);
    return [s.agent, { id: threadId, seenSeq: seq }];
  }),
  queueSample(queues.listAlertsContract, raiseSos),
  sample(queues.locateAlertContract, async (s) => [s.agent, await raiseSos(s)]),
  sample(queues.handleAlertContract, async (s) => [s.agent, { ...(await raiseSos(s)), reason }]),
  sample(queues.queueSandboxCheckContract, async (s) => [
    s.sandbox,
    { id: (await s.sandbox.signIn()).id },
    await createIdPhotos(),
  ]),
  queueSample(queues.listChecksContract, (s) => queueCheck(s.sandbox)),
  sample(queues.viewPhotosContract, async (s) => [s.agent, { id: (await queueCheck(s.sandbox)).id }]),
  sample(queues.decideCheckContract, async (s) => {
    const { id } = await queueCheck(s.sandbox);
    await s.agent.call(queues.viewPhotosContract, { id });
    return [s.agent, { id, approved: true }];
  }),
  queueSample(queues.listReportsContract, report),
  sample(queues.decideReportContract, async (s) => [
    s.agent,
    { ...(await report(s)), outcome: 'warned' as const, reason },
  ]),
  queueSample(queues.listHeldEarningsContract, async (s) =>
    s.passenger.call(reportNoShowContract, { id: (await s.completedBooking()).id }),
  ),
  sample(records.findRecordsContract, (s) => [s.agent, { q: 'test pass' }]),
  sample(records.getAccountContract, (s) => [s.agent, { id: s.passenger.id }]),
  sample(records.listUserBookingsContract, async (s) => [s.agent, { id: (await s.booking()).passengerId }]),
  sample(records.listUserTripsContract, async (s) => [s.agent, { id: (await s.trip()).driverId }]),
  sample(records.giveTriesContract, async (s) => {
    const [user, picture] = [await s.sandbox.signIn(), await createPicture()];
    await user.call(submitIdentityContract, { consent: 'true' }, { files: { document: picture, selfie: picture } });
    return [s.agent, { id: user.id, reason }];
  }),
  sample(records.suspendUserContract, (s) => [s.agent, { id: s.driver.id, reason }]),
  sample(records.reinstateUserContract, async (s) => {
    await s.agent.call(records.suspendUserContract, { id: s.driver.id, reason });
    return [s.agent, { id: s.driver.id, reason }];
  }),
  sample(records.getTripRecordContract, async (s) => [s.agent, { id: (await s.trip()).id }]),
  sample(records.listTripRecordBookingsContract, async (s) => [s.agent, { id: (await s.booking()).tripId }]),
  sample(records.getBookingRecordContract, async (s) => [s.agent, { id: (await s.booking()).id }]),
  sample(records.refundBookingContract, async (s) => [s.agent, { id: (await s.booking()).id, amountCents: 1, reason }]),
  sample(records.decideEarningContract, async (s) => [
    s.agent,
    { id: (await s.booking()).id, decision: 'hold' as const, reason },
  ]),
  queueSample(records.listCampaignsContract, (s) => s.agent.call(records.createCampaignContract, draftCampaign())),
  sample(records.createCampaignContract, (s) => [s.agent, draftCampaign()]),
  sample(records.endCampaignContract, async (s) => [
    s.agent,
    { code: (await s.agent.call(records.createCampaignContract, draftCampaign())).code },
  ]),
  queueSample(records.listAuditContract, (s) => s.agent.call(records.suspendUserContract, { id: s.driver.id, reason })),
];
