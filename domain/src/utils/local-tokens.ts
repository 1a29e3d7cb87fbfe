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

const TEST_CARDS: Partial<Record<string, string>> = {
  '4000000000009995': LOCAL_TOKENS.declined,
  '4000000000000119': LOCAL_TOKENS.timeout,
  '4000000000000341': LOCAL_TOKENS.captureFails,
};

/** Any number but the test cards' is approved. */
export function toLocalCardToken(cardDigits: string): string {
  return TEST_CARDS[cardDigits] ?? LOCAL_TOKENS.ok;
}

/** An account number of nothing but zeros fails its payouts. */
export function toLocalAccountToken(accountDigits: string): string {
  return /^0+$/.test(accountDigits) ? LOCAL_TOKENS.failingAccount : LOCAL_TOKENS.account;
}
