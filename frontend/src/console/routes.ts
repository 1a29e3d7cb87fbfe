// The console's pages, their parameters and their addresses under /console.
import type { RouteProp } from '@react-navigation/native';

export type ConsoleParams = {
  Chats: { id?: string } | undefined;
  Alerts: undefined;
  Checks: undefined;
  Reports: undefined;
  Earnings: undefined;
  Find: { q?: string } | undefined;
  Campaigns: undefined;
  Audit: undefined;
  User: { id: string };
  Trip: { id: string };
  Booking: { id: string };
};
export type PageName = keyof ConsoleParams;

export interface PageProps<Name extends PageName> {
  route: RouteProp<ConsoleParams, Name>;
}

export const PATHS: Record<PageName, string> = {
  Chats: 'chats/:id?',
  Alerts: 'alerts',
  Checks: 'checks',
  Reports: 'reports',
  Earnings: 'earnings',
  Find: 'find',
  Campaigns: 'campaigns',
  Audit: 'audit',
  User: 'users/:id',
  Trip: 'trips/:id',
  Booking: 'bookings/:id',
};
