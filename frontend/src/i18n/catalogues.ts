// Every area's texts. A French file has its English twin's type, so a missing key fails the type check.
import { account as accountEn } from './en/account';
import { booking as bookingEn } from './en/booking';
import { chat as chatEn } from './en/chat';
import { common as commonEn } from './en/common';
import { publish as publishEn } from './en/publish';
import { safety as safetyEn } from './en/safety';
import { search as searchEn } from './en/search';
import { wallet as walletEn } from './en/wallet';
import { account as accountFr } from './fr/account';
import { booking as bookingFr } from './fr/booking';
import { chat as chatFr } from './fr/chat';
import { common as commonFr } from './fr/common';
import { publish as publishFr } from './fr/publish';
import { safety as safetyFr } from './fr/safety';
import { search as searchFr } from './fr/search';
import { wallet as walletFr } from './fr/wallet';

export const CATALOGUES = {
  en: {
    account: accountEn,
    booking: bookingEn,
    chat: chatEn,
    common: commonEn,
    publish: publishEn,
    safety: safetyEn,
    search: searchEn,
    wallet: walletEn,
  },
  fr: {
    account: accountFr,
    booking: bookingFr,
    chat: chatFr,
    common: commonFr,
    publish: publishFr,
    safety: safetyFr,
    search: searchFr,
    wallet: walletFr,
  },
};
