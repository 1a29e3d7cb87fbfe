// English texts of checkout, bookings and the Trips tab.

export const booking = {};
