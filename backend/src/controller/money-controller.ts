// Cards, receipts, payment history, earnings and payouts.
import type * as earnings from '@carpool/domain/contracts/earnings-contract';
import type * as payment from '@carpool/domain/contracts/payment-contract';
import { getEarnings, listPayouts, listTripEarnings } from '../service/earnings-service';
import * as payments from '../service/payment-service';
import { setPayoutAccount } from '../service/payout-service';
import { done, type Controller, type OpenController } from './controller';

export const getCards: Controller<typeof payment.listCardsContract> = async ({ app, viewer }) => ({
  cards: await payments.listCards(app, viewer.id),
});

export const postCard: Controller<typeof payment.addCardContract> = ({ app, viewer, input }) =>
  payments.addCard(app, viewer.id, input);

export const postCardRemoval: Controller<typeof payment.removeCardContract> = ({ app, viewer, input }) =>
  done(payments.removeCard(app, viewer.id, input.id));

export const getPayments: Controller<typeof payment.listPaymentsContract> = ({ app, viewer, input, language }) =>
  payments.listPayments(app, viewer.id, input, language);

export const getReceipt: Controller<typeof payment.getReceiptContract> = ({ app, viewer, input, language }) =>
  payments.getReceipt(app, viewer.id, input.id, language);

export const getSandboxPayments: OpenController<typeof payment.listSandboxPaymentsContract> = ({ app, input }) =>
  payments.listSandboxPayments(app, input.userId);

export const getMyEarnings: Controller<typeof earnings.getEarningsContract> = ({ app, viewer, language }) =>
  getEarnings(app, viewer.id, language);

export const getPayouts: Controller<typeof earnings.listPayoutsContract> = ({ app, viewer, input, language }) =>
  listPayouts(app, viewer.id, input, language);

export const getTripEarnings: Controller<typeof earnings.listTripEarningsContract> = ({
  app,
  viewer,
  input,
  language,
}) => listTripEarnings(app, viewer.id, input, language);

export const postPayoutAccount: Controller<typeof earnings.setPayoutAccountContract> = ({ app, viewer, input }) =>
  setPayoutAccount(app, viewer.id, input.accountToken);
