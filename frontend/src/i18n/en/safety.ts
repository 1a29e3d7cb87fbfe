// English texts of Live trip, contacts and reviews.

export const safety = {};
