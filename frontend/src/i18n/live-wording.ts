// Puts a live view into words, for the app and the share page alike.
import type { SafetyAlert } from '@carpool/domain/contracts/safety-contract';
import type { LiveView } from '@carpool/domain/contracts/tracking-contract';
import { isSilent } from '@carpool/domain/rules/tracking-rules';
import { MINUTE_MS, SECOND_MS } from '@carpool/domain/utils/duration';
import type { Tone } from '@/config/theme';
import type { safety } from './en/safety';
import type { Formats } from './formats';
import type { KeyOf } from './translator';

export interface SafetyWords {
  t: (key: `safety.${KeyOf<typeof safety>}`, values?: Record<string, string>) => string;
  format: Formats;
}

const TONES = {
  not_started: 'grey',
  upstream: 'blue',
  waiting: 'grey',
  live: 'green',
  no_signal: 'amber',
  arrived: 'green',
  completed: 'grey',
  cancelled: 'grey',
} satisfies Record<string, Tone>;

export interface LiveWording {
  status: string;
  tone: (typeof TONES)[keyof typeof TONES];
  /** The age of the last position, or why there is none. */
  detail: string;
  /** Null once the ride is over. */
  eta: string | null;
}

function findState({ stage, position }: LiveView, nowMs: number): keyof typeof TONES {
  if (stage !== 'under_way') return stage;
  if (!position) return 'waiting';
  return isSilent(position.at, nowMs) ? 'no_signal' : 'live';
}

function describeAge(ageMs: number, { t, format }: SafetyWords): string {
  if (ageMs < 5 * SECOND_MS) return t('safety.live.justNow');
  const age =
    ageMs < MINUTE_MS ? `${Math.floor(ageMs / SECOND_MS)}\u00a0s` : format.duration(Math.floor(ageMs / MINUTE_MS));
  return t('safety.live.age', { age });
}

export function describeLiveView(view: LiveView, nowMs: number, words: SafetyWords): LiveWording {
  const { t, format } = words;
  const state = findState(view, nowMs);
  const isOver = ['arrived', 'completed', 'cancelled'].includes(state);
  return {
    status: t(`safety.live.states.${state}`),
    tone: TONES[state],
    detail: view.position
      ? describeAge(nowMs - Date.parse(view.position.at), words)
      : t(`safety.live.unseen.${view.stage}`),
    eta: isOver ? null : format.time(view.etaAt),
  };
}

/** When and where. An alert that is near no town has no local time. */
export function describeAlertPlace({ at, near }: SafetyAlert, { t, format }: SafetyWords): string {
  return near ? t('safety.alerts.place', { time: format.time(at), near }) : t('safety.alerts.noPlace');
}
