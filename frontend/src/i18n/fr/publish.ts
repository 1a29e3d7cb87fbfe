// French texts of publishing trips.
import type { publish as english } from '../en/publish';

export const publish: typeof english = {};
