// Suggestions for what is being typed, the places chosen lately, and the current position.
import type { Place } from '@carpool/domain/contracts/place-contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { cachePlace, namePosition, suggestionsQuery } from '../api/place-api';
import { queryClient, TRANSIENT } from '../api/queries';
import { readPosition, type PositionFault } from '../ports/position-port';
import { rememberPlace, useRecentStore } from '../store/recent-store';
import { useAction, type Action } from './use-action';

interface PlacePicker {
  text: string;
  setText: (text: string) => void;
  isTyping: boolean;
  suggestions: UseQueryResult<Place[]>;
  recentIds: string[];
  choose: (place: Place) => void;
  /** For the Enter key, which can come before the suggestions for the last letters. */
  chooseFirst: () => void;
  locating: Action<void, Place | PositionFault>;
  choosePosition: () => void;
}

async function locate(): Promise<Place | PositionFault> {
  const position = await readPosition();
  return typeof position === 'string' ? position : namePosition(position);
}

export function usePlacePicker(onChoose: (placeId: string) => void): PlacePicker {
  const [text, setText] = useState('');
  const typed = text.trim();
  const query = { ...suggestionsQuery(typed), ...TRANSIENT };
  const suggestions = useQuery({ ...query, enabled: typed !== '', placeholderData: keepPreviousData });
  // The sheet shows their failures. A toast would be hidden under it.
  const locating = useAction(locate, { onError: undefined });
  const submitting = useAction(() => queryClient.ensureQueryData(query), { onError: undefined });

  const choose = (place: Place): void => {
    cachePlace(place);
    if (place.kind !== 'position') rememberPlace(place.placeId);
    onChoose(place.placeId);
  };

  // Callbacks given to `mutate` are dropped once the sheet has closed, so a late answer changes nothing.
  return {
    text,
    setText,
    isTyping: typed !== '',
    suggestions,
    recentIds: useRecentStore((recents) => recents.placeIds),
    choose,
    chooseFirst: () => submitting.mutate(undefined, { onSuccess: ([first]) => first && choose(first) }),
    locating,
    choosePosition: () =>
      locating.mutate(undefined, { onSuccess: (found) => typeof found !== 'string' && choose(found) }),
  };
}
