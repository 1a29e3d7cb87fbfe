// Routes for tracking, sharing, contacts, alerts and reviews.
import * as review from '@carpool/domain/contracts/review-contract';
import * as safety from '@carpool/domain/contracts/safety-contract';
import * as tracking from '@carpool/domain/contracts/tracking-contract';
import * as safetyController from '../controller/safety-controller';
import * as trackingController from '../controller/tracking-controller';
import { route, type Route } from './route';

// Each of these has a count of its own, so that nothing else can use up a user's SOS.
const PINGS = { limit: { name: 'pings', count: 240, perSec: 60 } };
const SHARES = { limit: { name: 'shares', count: 30, perSec: 60 * 60 } };
const SOS = { limit: { name: 'sos', count: 60, perSec: 60 * 60 } };

export const safetyRoutes: Route[] = [
  route(tracking.sendTripPingsContract, 'user', trackingController.postTripPings, PINGS),
  route(tracking.sendSharePingsContract, 'user', trackingController.postSharePings, PINGS),
  route(tracking.listFeedsContract, 'user', trackingController.getFeeds),
  route(tracking.getLiveTripContract, 'user', trackingController.getLive),
  route(tracking.getSharedTripContract, 'anonymous', trackingController.getShared),
  route(tracking.shareTripContract, 'user', trackingController.postShare, SHARES),
  route(tracking.revokeShareContract, 'user', trackingController.postShareRevocation),
  route(safety.sendSosContract, 'user', safetyController.postSos, SOS),
  route(safety.answerFineContract, 'user', safetyController.postFine),
  route(safety.addContactContract, 'user', safetyController.postContact),
  route(safety.listContactsContract, 'user', safetyController.getContacts),
  route(safety.removeContactContract, 'user', safetyController.postContactRemoval),
  route(review.reviewBookingContract, 'user', safetyController.postReview),
  route(review.listReviewsContract, 'public', safetyController.getReviews),
];
