// The Trips tab: which list is showing, and all four lists, so that each is there offline.
import type { DrivenTrip } from '@carpool/domain/contracts/booking-contract';
import type { Role } from '@carpool/domain/contracts/user-contract';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshBookings } from '../api/booking-api';
import { myBookingsQuery, myTripsQuery, type MyBookings, type MyTrips, type When } from '../api/my-trips-api';
import { useMe } from './use-me';

interface MyTripsState {
  role: Role;
  when: When;
  show: (role: Role, when: When) => void;
  bookings: UseInfiniteQueryResult<InfiniteData<MyBookings>>;
  trips: UseInfiniteQueryResult<InfiniteData<MyTrips>>;
  /** The driver's list as shown: trips with a request to answer come first. */
  driven: DrivenTrip[];
  /** Requests that wait for this user's answer. */
  requestCount: number;
  refresh: () => Promise<void>;
}

const listTrips = (data?: InfiniteData<MyTrips>): DrivenTrip[] => data?.pages.flatMap((page) => page.trips) ?? [];

export function useWaitingTrips(): { waiting: DrivenTrip[]; requestCount: number } {
  const waiting = listTrips(useInfiniteQuery(myTripsQuery('waiting')).data);
  return { waiting, requestCount: waiting.reduce((sum, trip) => sum + trip.requestCount, 0) };
}

export function useMyTrips(): MyTripsState {
  const { roles } = useMe();
  const [usualRole, setUsualRole] = useState<Role>(roles.includes('passenger') ? 'passenger' : 'driver');
  const [chosen, setChosen] = useState<{ role: Role; when: When }>();
  const bookings = {
    upcoming: useInfiniteQuery(myBookingsQuery('upcoming')),
    past: useInfiniteQuery(myBookingsQuery('past')),
  };
  const trips = { upcoming: useInfiniteQuery(myTripsQuery('upcoming')), past: useInfiniteQuery(myTripsQuery('past')) };

  const { waiting, requestCount } = useWaitingTrips();
  const others = listTrips(trips.upcoming.data).filter((trip) => !waiting.some(({ id }) => id === trip.id));
  const toDrive = [...waiting, ...others];
  const hasRides = Boolean(bookings.upcoming.data?.pages[0]?.bookings.length);
  // Until a tab is tapped, the side with something ahead shows, and it stays when its last trip is cancelled.
  const busyRole = hasRides ? 'passenger' : toDrive.length > 0 ? 'driver' : usualRole;
  if (busyRole !== usualRole) setUsualRole(busyRole);
  const { role, when } = chosen ?? { role: busyRole, when: 'upcoming' };
  return {
    role,
    when,
    show: (role, when) => setChosen({ role, when }),
    bookings: bookings[when],
    trips: trips[when],
    driven: when === 'upcoming' ? toDrive : listTrips(trips.past.data),
    requestCount,
    refresh: refreshBookings,
  };
}
