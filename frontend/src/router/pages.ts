// The page behind each name in routes.ts.
import type { ComponentType } from 'react';
import { AddVehiclePage } from '../pages/add-vehicle/add-vehicle';
import { BlockedPage } from '../pages/blocked/blocked';
import { BookingConfirmedPage } from '../pages/booking-confirmed/booking-confirmed';
import { BookingPage } from '../pages/booking/booking';
import { CardsPage } from '../pages/cards/cards';
import { CheckoutPage } from '../pages/checkout/checkout';
import { ContactsPage } from '../pages/contacts/contacts';
import { DeleteAccountPage } from '../pages/delete-account/delete-account';
import { DriverTripPage } from '../pages/driver-trip/driver-trip';
import { EarningsPage } from '../pages/earnings/earnings';
import { EditProfilePage } from '../pages/edit-profile/edit-profile';
import { HelpPage } from '../pages/help/help';
import { IdentityPage } from '../pages/identity/identity';
import { InboxPage } from '../pages/inbox/inbox';
import { LiveTripPage } from '../pages/live-trip/live-trip';
import { PaymentHistoryPage } from '../pages/payment-history/payment-history';
import { PersonPage } from '../pages/person/person';
import { ProfilePage } from '../pages/profile/profile';
import { EditSeriesPage } from '../pages/publish/edit-series';
import { EditTripPage } from '../pages/publish/edit-trip';
import { PublishPage } from '../pages/publish/publish';
import { RepublishPage } from '../pages/publish/republish';
import { ReceiptPage } from '../pages/receipt/receipt';
import { ResultsPage } from '../pages/results/results';
import { ReviewPage } from '../pages/review/review';
import { ReviewsPage } from '../pages/reviews/reviews';
import { RewardsPage } from '../pages/rewards/rewards';
import { RouteAlertsPage } from '../pages/route-alerts/route-alerts';
import { SearchPage } from '../pages/search/search';
import { SettingsPage } from '../pages/settings/settings';
import { SupportPage } from '../pages/support/support';
import { ThreadPage } from '../pages/thread/thread';
import { TripDetailPage } from '../pages/trip-detail/trip-detail';
import { TripsPage } from '../pages/trips/trips';
import { VehiclesPage } from '../pages/vehicles/vehicles';
import type { PageProps, StackParams, TabParams } from './routes';

/** In the order of the tab bar. */
export const TAB_PAGES: { [Name in keyof TabParams]: ComponentType<PageProps<Name>> } = {
  Search: SearchPage,
  Trips: TripsPage,
  Publish: PublishPage,
  Inbox: InboxPage,
  Profile: ProfilePage,
};

export const STACK_PAGES: { [Name in Exclude<keyof StackParams, 'Tabs'>]: ComponentType<PageProps<Name>> } = {
  // search and publish
  Results: ResultsPage,
  TripDetail: TripDetailPage,
  RouteAlerts: RouteAlertsPage,
  EditTrip: EditTripPage,
  Republish: RepublishPage,
  Series: EditSeriesPage,

  // bookings and money
  BookingConfirmed: BookingConfirmedPage,
  Booking: BookingPage,
  Cards: CardsPage,
  Checkout: CheckoutPage,
  DriverTrip: DriverTripPage,
  Earnings: EarningsPage,
  PaymentHistory: PaymentHistoryPage,
  Receipt: ReceiptPage,
  Rewards: RewardsPage,

  // chat
  Thread: ThreadPage,
  Support: SupportPage,
  Blocked: BlockedPage,

  // safety
  Contacts: ContactsPage,
  LiveTrip: LiveTripPage,
  Review: ReviewPage,
  Reviews: ReviewsPage,

  // account
  AddVehicle: AddVehiclePage,
  DeleteAccount: DeleteAccountPage,
  EditProfile: EditProfilePage,
  Help: HelpPage,
  Identity: IdentityPage,
  Person: PersonPage,
  Settings: SettingsPage,
  Vehicles: VehiclesPage,
};
