// Builds `t` over a pair of catalogues, with keys checked by the compiler.
import type { Language } from '@carpool/domain/utils/text';
import { I18n } from 'i18n-js';

/** Dotted paths to each text. `{ one, other }` is one text, chosen by `count`. */
export type KeyOf<Catalogue> = {
  [Name in keyof Catalogue & string]: Catalogue[Name] extends string | { one: string; other: string }
    ? Name
    : `${Name}.${KeyOf<Catalogue[Name]>}`;
}[keyof Catalogue & string];

export type Translate<Catalogue> = (key: KeyOf<Catalogue>, values?: Record<string, string | number>) => string;

export function createTranslators<Catalogue extends object>(
  catalogues: Record<Language, Catalogue>,
): Record<Language, Translate<Catalogue>> {
  const i18n = new I18n(catalogues);
  // French keeps the singular for zero.
  i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);
  // In one pass: the library's own would also fill placeholders inside a name that a user chose.
  i18n.interpolate = (_i18n, text, values) =>
    text.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));
  return {
    en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
    fr: (key, values) => i18n.t(key, { ...values, locale: 'fr' }),
  };
}
