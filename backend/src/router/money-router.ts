// Routes for promos, cards, receipts and earnings.
import * as earnings from '@carpool/domain/contracts/earnings-contract';
import * as payment from '@carpool/domain/contracts/payment-contract';
import * as promo from '@carpool/domain/contracts/promo-contract';
import { getMyRewards, getOffers, postSandboxPromo } from '../controller/checkout-controller';
import * as money from '../controller/money-controller';
import { route, type Route } from './route';

const ACCOUNT_CHANGES = { limit: { name: 'payout-accounts', count: 20, perSec: 60 * 60 } };

export const moneyRoutes: Route[] = [
  route(promo.listOffersContract, 'public', getOffers),
  route(promo.getRewardsContract, 'user', getMyRewards),
  route(promo.createSandboxPromoContract, 'sandbox', postSandboxPromo),
  route(payment.listCardsContract, 'user', money.getCards),
  route(payment.addCardContract, 'user', money.postCard),
  route(payment.removeCardContract, 'user', money.postCardRemoval),
  route(payment.listPaymentsContract, 'user', money.getPayments),
  route(payment.getReceiptContract, 'user', money.getReceipt),
  route(payment.listSandboxPaymentsContract, 'sandbox', money.getSandboxPayments),
  route(earnings.getEarningsContract, 'user', money.getMyEarnings),
  route(earnings.listPayoutsContract, 'user', money.getPayouts),
  route(earnings.listTripEarningsContract, 'user', money.getTripEarnings),
  route(earnings.setPayoutAccountContract, 'user', money.postPayoutAccount, ACCOUNT_CHANGES),
];
