// French texts of Live trip, contacts and reviews.
import type { safety as english } from '../en/safety';

export const safety: typeof english = {};
