// Card and bank details as people type them.
import { bankEntrySchema, cardEntrySchema, groupCardNumber, slashExpiry } from '../payment-entry';

const CARD = { number: '4242424242424242', expiry: '04/40', securityCode: '123' };
const listFaults = (changes: Partial<typeof CARD>) =>
  cardEntrySchema.safeParse({ ...CARD, ...changes }).error?.issues.map(({ path }) => path[0]);

test.each([
  { number: ' 4242 4242 4242 4242 ' },
  { number: '4242-4242-4242-4242' },
  { expiry: '4/40' },
  { expiry: '0440' },
  { expiry: '04 / 2040 ' },
])('%j is read like the clean card', (typed) => {
  expect(cardEntrySchema.parse({ ...CARD, ...typed })).toEqual({
    number: CARD.number,
    securityCode: '123',
    network: 'visa',
    expiryMonth: 4,
    expiryYear: 2040,
  });
});

test.each([
  [{ number: '4242424242424241' }, 'number'],
  [{ number: '42424242' }, 'number'],
  [{ expiry: '04/20' }, 'expiry'],
  [{ expiry: '13/40' }, 'expiry'],
  [{ securityCode: '12' }, 'securityCode'],
  [{ number: '378282246310005' }, 'securityCode'],
])('%j is refused for its %s', (typed, field) => {
  expect(listFaults(typed)).toEqual([field]);
});

test('digits are spaced as on the card, and the expiry gets its slash', () => {
  expect(['42424', '3782-822463-10005'].map(groupCardNumber)).toEqual(['4242 4', '3782 822463 10005']);
  expect(['4', '12', '122', '12/2', '122040'].map(slashExpiry)).toEqual(['04', '12', '12/2', '12/2', '12/2040']);
});

test('a bank account may be typed with spaces and dashes, and each part has its length', () => {
  const typed = { transit: '12345', institution: '815', account: '123 456-7' };
  expect(bankEntrySchema.parse(typed).account).toBe('1234567');
  expect(bankEntrySchema.safeParse({ ...typed, transit: '1234' }).error?.issues).toMatchObject([{ path: ['transit'] }]);
});
