// French texts of sign-in and the profile.
import type { account as english } from '../en/account';

export const account: typeof english = {};
