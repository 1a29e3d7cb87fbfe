// Every page's name, parameters and link. Parameters travel in links, so they are all text.
import type { NavigatorScreenParams, PathConfigMap, RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

type ById = { id: string };

export type TabParams = {
  Search: undefined;
  Trips: undefined;
  Publish: undefined;
  Inbox: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Results: { from: string; to: string; date: string; seats: string; time?: string };
  TripDetail: ById & { from?: string; to?: string; pickupId?: string; seats?: string };
  RouteAlerts: undefined;
  EditTrip: ById;
  Republish: ById & { way: 'again' | 'return' };
  Series: ById;

  Checkout: { tripId: string; pickupId: string; dropoffId: string; seatNumbers: string };
  BookingConfirmed: ById;
  Booking: ById;
  DriverTrip: ById;
  Receipt: ById;
  PaymentHistory: undefined;
  Cards: undefined;
  Rewards: undefined;
  Earnings: undefined;

  Thread: ById;
  Support: undefined;
  Blocked: undefined;

  LiveTrip: ById;
  Contacts: undefined;
  Review: { bookingId: string };
  Reviews: { userId: string };

  Identity: undefined;
  EditProfile: undefined;
  Person: ById;
  Vehicles: undefined;
  AddVehicle: undefined;
  Settings: undefined;
  Help: undefined;
  DeleteAccount: undefined;
};

export const PATHS: PathConfigMap<StackParams> = {
  Tabs: { screens: { Search: 'search', Trips: 'trips', Publish: 'publish', Inbox: 'inbox', Profile: 'profile' } },

  Results: 'results',
  TripDetail: 'trip/:id',
  RouteAlerts: 'alerts',
  EditTrip: 'trip/:id/edit',
  Republish: 'trip/:id/publish/:way',
  Series: 'series/:id',

  Checkout: 'trip/:tripId/checkout',
  BookingConfirmed: 'booking/:id/confirmed',
  Booking: 'booking/:id',
  DriverTrip: 'trip/:id/drive',
  Receipt: 'booking/:id/receipt',
  PaymentHistory: 'payments',
  Cards: 'cards',
  Rewards: 'rewards',
  Earnings: 'earnings',

  Thread: 'thread/:id',
  Support: 'support',
  Blocked: 'blocked',

  LiveTrip: 'trip/:id/live',
  Contacts: 'contacts',
  Review: 'booking/:bookingId/review',
  Reviews: 'user/:userId/reviews',

  Identity: 'identity',
  EditProfile: 'profile/edit',
  Person: 'user/:id',
  Vehicles: 'vehicles',
  AddVehicle: 'vehicles/new',
  Settings: 'settings',
  Help: 'help',
  DeleteAccount: 'delete-account',
};

type AllParams = StackParams & TabParams;

export interface PageProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
}

export type AppNavigation = StackNavigationProp<StackParams>;
