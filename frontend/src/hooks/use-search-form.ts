// The search being put together, and the way from any search to its results.
import { useState } from 'react';
import { useAppNavigation } from '../router/navigation';
import { rememberSearch, type Journey } from '../store/recent-store';
import { laterOf } from '../utils/calendar';
import { useToday } from './use-terms';

type Part = Exclude<keyof Journey, 'seats'>;

export interface SearchForm {
  journey: Journey;
  change: (changes: Partial<Journey>) => void;
  /** The part whose picker is open. */
  picking: Part | undefined;
  pick: (part?: Part) => void;
  isCircular: boolean;
  /** Asks for a missing place first. */
  search: (changes?: Partial<Journey>) => void;
}

export function useSearchForm(): SearchForm {
  const navigation = useAppNavigation();
  const today = useToday();
  const [draft, setDraft] = useState<Journey>({ from: '', to: '', date: '', seats: 1 });
  const [picking, pick] = useState<Part>();
  const merge = (changes?: Partial<Journey>): Journey => {
    const next = { ...draft, ...changes };
    return { ...next, date: laterOf(next.date, today) };
  };

  const search = (changes?: Partial<Journey>): void => {
    const next = merge(changes);
    setDraft(next);
    if (!next.from || !next.to) return pick(next.from ? 'to' : 'from');
    if (next.from === next.to) return;
    rememberSearch(next);
    navigation.navigate('Results', { ...next, seats: String(next.seats) });
  };

  return {
    journey: merge(),
    change: (changes) => setDraft((current) => ({ ...current, ...changes })),
    picking,
    pick,
    isCircular: draft.from !== '' && draft.from === draft.to,
    search,
  };
}
