// Texts and formats in the reader's language.
import type { Language } from '@carpool/domain/utils/text';
import { useLanguageStore } from '../store/language-store';
import { CATALOGUES } from './catalogues';
import { createFormats, type Formats } from './formats';
import { createTranslators, type Translate } from './translator';

export interface I18n {
  language: Language;
  t: Translate<typeof CATALOGUES.en>;
  format: Formats;
}

/** Each in its own words. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

const translators = createTranslators(CATALOGUES);
const BY_LANGUAGE: Record<Language, I18n> = {
  en: { language: 'en', t: translators.en, format: createFormats('en') },
  fr: { language: 'fr', t: translators.fr, format: createFormats('fr') },
};

export function useI18n(): I18n {
  return BY_LANGUAGE[useLanguageStore((state) => state.language)];
}

/** For code outside a component. */
export function currentI18n(): I18n {
  return BY_LANGUAGE[useLanguageStore.getState().language];
}
