// English texts of publishing trips.

export const publish = {};
