// Holds the seats for as long as Checkout is open, and gives them up when it closes.
import type { Hold, SeatChoice } from '@carpool/domain/contracts/checkout-contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { holdSeats, releaseHold } from '../api/checkout-api';
import type { Action } from './use-action';

export function useSeatHold(seats: SeatChoice): Action<SeatChoice, Hold> {
  const hold = useMutation({ mutationFn: (choice: SeatChoice) => holdSeats(choice) });
  const { mutate, data } = hold;
  useEffect(() => mutate(seats), [mutate, seats]);
  useEffect(() => {
    // Releasing a booked hold changes nothing, and one that can't be released runs out by itself.
    if (data) return () => void releaseHold(data.id).catch(() => undefined);
  }, [data]);
  return hold;
}
