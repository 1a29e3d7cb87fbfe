// Routes for the support console. They sit under /agent, since /console is its page.
import * as queues from '@carpool/domain/contracts/console-queue-contract';
import * as records from '@carpool/domain/contracts/console-record-contract';
import * as controller from '../controller/console-controller';
import { route, type Route } from './route';

export const consoleRoutes: Route[] = [
  route(queues.countQueuesContract, 'agent', controller.getQueues),
  route(queues.listChatsContract, 'agent', controller.getChats),
  route(queues.getChatContract, 'agent', controller.getChat),
  route(queues.claimChatContract, 'agent', controller.postChatClaim),
  route(queues.closeChatContract, 'agent', controller.postChatClosing),
  route(queues.listAlertsContract, 'agent', controller.getAlerts),
  route(queues.locateAlertContract, 'agent', controller.getAlertPosition),
  route(queues.handleAlertContract, 'agent', controller.postAlertHandling),
  route(queues.listChecksContract, 'agent', controller.getChecks),
  route(queues.viewPhotosContract, 'agent', controller.getPhotos),
  route(queues.decideCheckContract, 'agent', controller.postCheckDecision),
  route(queues.listReportsContract, 'agent', controller.getReports),
  route(queues.decideReportContract, 'agent', controller.postReportDecision),
  route(queues.listHeldEarningsContract, 'agent', controller.getHeldEarnings),
  route(records.findRecordsContract, 'agent', controller.getSearch),
  route(records.getAccountContract, 'agent', controller.getAccount),
  route(records.listUserBookingsContract, 'agent', controller.getUserBookings),
  route(records.listUserTripsContract, 'agent', controller.getUserTrips),
  route(records.giveTriesContract, 'agent', controller.postTries),
  route(records.suspendUserContract, 'agent', controller.postSuspension),
  route(records.reinstateUserContract, 'agent', controller.postReinstatement),
  route(records.getTripRecordContract, 'agent', controller.getTrip),
  route(records.listTripRecordBookingsContract, 'agent', controller.getTripBookings),
  route(records.getBookingRecordContract, 'agent', controller.getBooking),
  route(records.refundBookingContract, 'agent', controller.postRefund),
  route(records.decideEarningContract, 'agent', controller.postEarningDecision),
  route(records.listCampaignsContract, 'agent', controller.getCampaigns),
  route(records.createCampaignContract, 'agent', controller.postCampaign),
  route(records.endCampaignContract, 'agent', controller.postCampaignEnd),
  route(records.listAuditContract, 'agent', controller.getAudit),
  route(queues.queueSandboxCheckContract, 'sandbox', controller.postSandboxCheck),
];
