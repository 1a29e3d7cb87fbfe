// The console's own texts, kept apart so that the app's bundles never carry them.
import type { Person } from '@carpool/domain/contracts/user-contract';
import { useI18n } from '@/src/i18n/i18n';
import { createTranslators, type Translate } from '@/src/i18n/translator';
import { toPhoneTime } from '@/src/utils/calendar';
import { en } from './en';
import { fr } from './fr';

type Texts = Translate<typeof en>;

const TRANSLATORS = createTranslators({ en, fr });

export function useTexts(): Texts {
  return TRANSLATORS[useI18n().language];
}

/** A newcomer has no name yet, and a deleted account no longer has one. */
export function namePerson({ name }: Pick<Person, 'name'>, t: Texts): string {
  return name || t('user.nameless');
}

/** An instant on the agent's own clock. */
export function useMoment(): (instant: string) => string {
  const { format } = useI18n();
  return (instant) => format.dateTime(toPhoneTime(instant));
}
