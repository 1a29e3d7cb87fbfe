// Quotes, holds, new bookings, and promos.
import type * as checkout from '@carpool/domain/contracts/checkout-contract';
import type * as promo from '@carpool/domain/contracts/promo-contract';
import { createCampaign } from '../service/campaign-service';
import { createBooking } from '../service/checkout-service';
import { holdSeats, releaseHold } from '../service/hold-service';
import { getCostSettings, getQuote } from '../service/quote-service';
import { getRewards, listOffers } from '../service/reward-service';
import { done, type Controller, type OpenController } from './controller';

export const postQuote: Controller<typeof checkout.getQuoteContract> = ({ app, viewer, input, language }) =>
  getQuote(app, viewer.id, input, language);

export const postHold: Controller<typeof checkout.holdSeatsContract> = ({ app, viewer, input }) =>
  holdSeats(app, viewer.id, input);

export const postHoldRelease: Controller<typeof checkout.releaseHoldContract> = ({ app, viewer, input }) =>
  done(releaseHold(app, viewer.id, input.id));

export const postBooking: Controller<typeof checkout.createBookingContract> = ({ app, viewer, input, language }) =>
  createBooking(app, viewer.id, input, language);

export const getCosts: OpenController<typeof checkout.getCostSettingsContract> = ({ app }) => getCostSettings(app);

export const getMyRewards: Controller<typeof promo.getRewardsContract> = ({ app, viewer, language }) =>
  getRewards(app, viewer.id, language);

export const getOffers: OpenController<typeof promo.listOffersContract> = async ({ app, viewer, language }) => ({
  offers: await listOffers(app, viewer?.id ?? null, language),
});

export const postSandboxPromo: OpenController<typeof promo.createSandboxPromoContract> = ({ app, input, language }) =>
  createCampaign(app, app.db, input, language);
