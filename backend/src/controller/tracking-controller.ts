// Pings, links and live views.
import type * as contracts from '@carpool/domain/contracts/tracking-contract';
import { getLiveTrip, getSharedTrip } from '../service/live-view-service';
import { recordTripPings } from '../service/ping-service';
import { listFeeds, recordSharePings, revokeShare, shareTrip } from '../service/share-service';
import { done, type Controller, type OpenController } from './controller';

export const postTripPings: Controller<typeof contracts.sendTripPingsContract> = ({ app, viewer, input }) =>
  done(recordTripPings(app, viewer.id, input.id, input.pings));

export const postSharePings: Controller<typeof contracts.sendSharePingsContract> = ({ app, viewer, input }) =>
  done(recordSharePings(app, viewer.id, input.id, input.pings));

export const getFeeds: Controller<typeof contracts.listFeedsContract> = async ({ app, viewer }) => ({
  feeds: await listFeeds(app, viewer.id),
  now: app.clock.now().toISOString(),
});

export const postShare: Controller<typeof contracts.shareTripContract> = ({ app, viewer, input }) =>
  shareTrip(app, viewer.id, input.id);

export const postShareRevocation: Controller<typeof contracts.revokeShareContract> = ({ app, viewer, input }) =>
  done(revokeShare(app, viewer.id, input.id));

export const getLive: Controller<typeof contracts.getLiveTripContract> = ({ app, viewer, input, language }) =>
  getLiveTrip(app, viewer.id, input.id, language);

export const getShared: OpenController<typeof contracts.getSharedTripContract> = ({ app, input, language }) =>
  getSharedTrip(app, input.token, language);
