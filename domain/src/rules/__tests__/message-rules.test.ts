import { mentionsOutsidePayment } from '../message-rules';

test.each([
  'Can I pay CASH?',
  'send me an e-Transfer',
  'etransfer works too',
  'Interac is fine',
  'Je peux payer en espèces',
  'un virement?',
  'argent comptant',
])('“%s” proposes paying outside the app', (text) => {
  expect(mentionsOutsidePayment(text)).toBe(true);
});

test.each(['I have cashews', 'by the cash machine', 'the transfer station', 'we can interact', 'Espèce de farceur'])(
  '“%s” does not',
  (text) => {
    expect(mentionsOutsidePayment(text)).toBe(false);
  },
);
