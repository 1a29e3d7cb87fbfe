// French texts of checkout, bookings and the Trips tab.
import type { booking as english } from '../en/booking';

export const booking: typeof english = {};
