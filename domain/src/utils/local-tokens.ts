// The tokens that the sandbox's payment processor knows, and the test numbers that stand for them in the app.

export const LOCAL_TOKENS = {
  ok: 'tok_ok',
  declined: 'tok_declined',
  /** Authorises, but the first reply is lost. */
  timeout: 'tok_timeout',
  captureFails: 'tok_capture_fails',
  account: 'acct_ok',
  failingAccount: 'acct_fails',
} as const;

export const TEST_CARDS = [
  { outcome: 'ok', number: '4242424242424242' },
  { outcome: 'declined', number: '4000000000009995' },
  { outcome: 'timeout', number: '4000000000000119' },
  { outcome: 'captureFails', number: '4000000000000341' },
] as const;

/** Any other number is approved. */
export function toLocalCardToken(cardDigits: string): string {
  return LOCAL_TOKENS[TEST_CARDS.find(({ number }) => number === cardDigits)?.outcome ?? 'ok'];
}

/** An account number of nothing but zeros fails its payouts. */
export function toLocalAccountToken(accountDigits: string): string {
  return /^0+$/.test(accountDigits) ? LOCAL_TOKENS.failingAccount : LOCAL_TOKENS.account;
}
