// English texts of Search and Trip detail.

export const search = {};
