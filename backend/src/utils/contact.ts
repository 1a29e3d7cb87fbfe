// One standard form for a phone number or e-mail address, however it was typed.
import { badContact } from '@carpool/domain/refusals/account-refusals';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';

export function isEmail(contact: string): boolean {
  return contact.includes('@');
}

/** A lower-case address or an E.164 number. Anything else is refused beside `field`. */
export function normaliseContact(typed: string, field: string): string {
  // Numbers pasted from an address book carry invisible direction marks.
  const visible = typed.replace(/\p{Cf}/gu, '').trim();
  if (isEmail(visible)) {
    const address = visible.toLowerCase();
    if (z.regexes.html5Email.test(address) && /@.+\./.test(address)) return address;
  } else {
    const phone = parsePhoneNumberFromString(visible, { defaultCountry: 'CA', extract: false });
    // Canada also has seven-digit service numbers, which take no texts.
    const lacksAreaCode = phone?.countryCallingCode === '1' && phone.nationalNumber.length < 10;
    if (phone?.isPossible() && !lacksAreaCode) return phone.number;
  }
  throw badContact(field);
}
