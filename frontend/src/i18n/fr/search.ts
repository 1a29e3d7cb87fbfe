// French texts of Search and Trip detail.
import type { search as english } from '../en/search';

export const search: typeof english = {};
