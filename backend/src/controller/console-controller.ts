// The support console's queues, records and decisions.
import type * as queues from '@carpool/domain/contracts/console-queue-contract';
import type * as records from '@carpool/domain/contracts/console-record-contract';
import type { AppContext } from '../config/context';
import { listAudit } from '../service/audit-service';
import { listCampaigns } from '../service/campaign-service';
import * as accounts from '../service/console-account-service';
import { handleAlert, listAlerts, locateAlert } from '../service/console-alert-service';
import * as chats from '../service/console-chat-service';
import * as money from '../service/console-money-service';
import * as lookUp from '../service/console-record-service';
import { decideReport, listReports } from '../service/console-report-service';
import { submitIdentity } from '../service/identity-service';
import type { Controller, OpenController } from './controller';

/** Once the work is done, every open console reads its queues again. */
async function decided(app: AppContext, work: Promise<unknown>): Promise<Record<string, never>> {
  await work;
  app.realtime.toAgents('queues:changed', {});
  return {};
}

export const getQueues: Controller<typeof queues.countQueuesContract> = ({ app, viewer }) =>
  lookUp.getQueueCounts(app, viewer.id);

export const getChats: Controller<typeof queues.listChatsContract> = ({ app, viewer, input }) =>
  chats.listChats(app, viewer.id, input);

export const getChat: Controller<typeof queues.getChatContract> = ({ app, viewer, input }) =>
  chats.getChat(app, viewer.id, input.id);

export const postChatClaim: Controller<typeof queues.claimChatContract> = ({ app, viewer, input }) =>
  decided(app, chats.claimChat(app, viewer.id, input.id, input.takeOver));

export const postChatClosing: Controller<typeof queues.closeChatContract> = ({ app, viewer, input }) =>
  decided(app, chats.closeChat(app, viewer.id, input.id, input.seenSeq));

export const getAlerts: Controller<typeof queues.listAlertsContract> = ({ app, viewer, input, language }) =>
  listAlerts(app, viewer.id, input, language);

export const getAlertPosition: Controller<typeof queues.locateAlertContract> = ({ app, viewer, input }) =>
  locateAlert(app, viewer.id, input.id);

export const postAlertHandling: Controller<typeof queues.handleAlertContract> = ({ app, viewer, input }) =>
  decided(app, handleAlert(app, viewer.id, input));

export const getChecks: Controller<typeof queues.listChecksContract> = ({ app, viewer, input }) =>
  accounts.listChecks(app, viewer.id, input);

export const getPhotos: Controller<typeof queues.viewPhotosContract> = ({ app, viewer, input }) =>
  accounts.viewPhotos(app, viewer.id, input.id);

export const postCheckDecision: Controller<typeof queues.decideCheckContract> = ({ app, viewer, input }) =>
  decided(app, accounts.decideCheck(app, viewer.id, input.id, input.approved));

export const postSandboxCheck: OpenController<typeof queues.queueSandboxCheckContract> = ({ app, input, files }) =>
  decided(app, submitIdentity(app, input.id, { document: files[0]!, selfie: files[1]! }, true));

export const getReports: Controller<typeof queues.listReportsContract> = ({ app, viewer, input, language }) =>
  listReports(app, viewer.id, input, language);

export const postReportDecision: Controller<typeof queues.decideReportContract> = ({ app, viewer, input }) =>
  decided(app, decideReport(app, viewer.id, input));

export const getHeldEarnings: Controller<typeof queues.listHeldEarningsContract> = ({ app, viewer, input, language }) =>
  lookUp.listHeldEarnings(app, viewer.id, input, language);

export const getSearch: Controller<typeof records.findRecordsContract> = ({ app, input, language }) =>
  lookUp.findRecords(app, input.q, language);

export const getAccount: Controller<typeof records.getAccountContract> = ({ app, input }) =>
  lookUp.getAccount(app, input.id);

export const getUserBookings: Controller<typeof records.listUserBookingsContract> = ({ app, input, language }) =>
  lookUp.listBookingRecords(app, { passengerId: input.id }, input, language);

export const getUserTrips: Controller<typeof records.listUserTripsContract> = ({ app, input, language }) =>
  lookUp.listTripRecords(app, input.id, input, language);

export const postTries: Controller<typeof records.giveTriesContract> = ({ app, viewer, input }) =>
  decided(app, accounts.giveTries(app, viewer.id, input));

export const postSuspension: Controller<typeof records.suspendUserContract> = ({ app, viewer, input }) =>
  decided(app, accounts.suspendUser(app, viewer.id, input));

export const postReinstatement: Controller<typeof records.reinstateUserContract> = ({ app, viewer, input }) =>
  decided(app, accounts.reinstateUser(app, viewer.id, input));

export const getTrip: Controller<typeof records.getTripRecordContract> = ({ app, input, language }) =>
  lookUp.getTripRecord(app, input.id, language);

export const getTripBookings: Controller<typeof records.listTripRecordBookingsContract> = ({ app, input, language }) =>
  lookUp.listBookingRecords(app, { tripId: input.id }, input, language);

export const getBooking: Controller<typeof records.getBookingRecordContract> = ({ app, input, language }) =>
  lookUp.getBookingRecord(app, input.id, language);

export const postRefund: Controller<typeof records.refundBookingContract> = ({ app, viewer, input }) =>
  decided(app, money.refundBooking(app, viewer.id, input));

export const postEarningDecision: Controller<typeof records.decideEarningContract> = ({ app, viewer, input }) =>
  decided(app, money.ruleOnEarning(app, viewer.id, input));

export const getCampaigns: Controller<typeof records.listCampaignsContract> = ({ app, input, language }) =>
  listCampaigns(app, input, language);

export const postCampaign: Controller<typeof records.createCampaignContract> = ({ app, viewer, input, language }) =>
  money.launchCampaign(app, viewer.id, input, language);

export const postCampaignEnd: Controller<typeof records.endCampaignContract> = ({ app, viewer, input, language }) =>
  money.stopCampaign(app, viewer.id, input.code, language);

export const getAudit: Controller<typeof records.listAuditContract> = ({ app, viewer, input }) =>
  listAudit(app, viewer.id, input);
