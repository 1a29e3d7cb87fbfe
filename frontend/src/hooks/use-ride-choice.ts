// A trip with the ways to ride it, and the meeting point and seats that the passenger has chosen.
import type { Quote, SeatChoice } from '@carpool/domain/contracts/checkout-contract';
import type { Ride } from '@carpool/domain/contracts/search-contract';
import { priceSeats, type Price } from '@carpool/domain/rules/price-rules';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { quoteQuery } from '../api/checkout-api';
import { ridesQuery, type RidesRequest, type TripRides } from '../api/search-api';
import { haptics } from '../ports/haptics';
import { toggleItem } from '../utils/toggle';
import { useMe } from './use-me';

export interface RideChoice {
  ride: Ride;
  choosePickup: (placeId: string) => void;
  toggleSeat: (seat: number) => void;
  seats: SeatChoice;
  /** Undefined while no seat is chosen. It gains the best promo once the quote has come. */
  price: (Price & { seatPriceCents: number }) | undefined;
  covers: Quote['covers'] | undefined;
}

interface TripDetail {
  query: UseQueryResult<TripRides>;
  isOwn: boolean;
  /** Undefined when this user can't book the trip. */
  choice: RideChoice | undefined;
}

export function useRideChoice(request: RidesRequest & { seats: number }): TripDetail {
  const query = useQuery(ridesQuery(request));
  const isOwn = useMe().id === query.data?.trip.driverId;
  const [pickupId, setPickupId] = useState<string>();
  const [tapped, setTapped] = useState<number[]>();
  const rides = isOwn ? [] : (query.data?.rides ?? []);
  const ride = rides.find(({ pickup }) => pickup.place.placeId === pickupId) ?? rides[0];
  const free = ride?.freeSeats ?? [];
  // A seat that someone else takes meanwhile leaves the choice.
  const seatNumbers = tapped ? free.filter((seat) => tapped.includes(seat)) : free.slice(0, request.seats);
  const seats = {
    tripId: request.id,
    pickupId: ride?.pickup.place.placeId ?? '',
    dropoffId: ride?.dropoff.place.placeId ?? '',
    seatNumbers,
  };
  const hasSeats = seatNumbers.length > 0;
  const quote = useQuery({ ...quoteQuery(seats), enabled: hasSeats, placeholderData: keepPreviousData });
  if (!ride) return { query, isOwn, choice: undefined };

  const listed = { ...priceSeats(ride.seatPriceCents, seatNumbers.length), seatPriceCents: ride.seatPriceCents };
  const quoted = quote.isPlaceholderData ? undefined : quote.data;
  const choice: RideChoice = {
    ride,
    seats,
    price: hasSeats ? (quoted ?? listed) : undefined,
    covers: quote.data?.covers,
    choosePickup: (placeId) => {
      haptics.select();
      setPickupId(placeId);
    },
    toggleSeat: (seat) => {
      haptics.select();
      setTapped(toggleItem(seatNumbers, seat));
    },
  };
  return { query, isOwn, choice };
}
