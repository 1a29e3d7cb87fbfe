// Field types that many contracts use, each with its limits.
import * as z from 'zod';
import { countCharacters } from '../rules/message-rules';
import { because } from '../utils/validation';

/** Control characters other than line breaks and tabs, and halves of surrogate pairs: PostgreSQL can't store some of them. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;
const MAX_QUERY_LIST_LENGTH = 1000;

export const idField = z.uuid().toLowerCase();

/** Free text from a user, trimmed and in one Unicode form. Add `.min(1)` where it is required. */
export function textField(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, { abort: true })
    .refine(
      (text) => !UNSTORABLE.test(text),
      because({
        en: 'This contains a character that is not allowed.',
        fr: 'Ce texte contient un caractère non permis.',
      }),
    )
    .normalize('NFC')
    .trim();
}

/** Free text whose length is counted as a person counts it. One emoji can take 15 UTF-16 units. */
export function charactersField(maxCharacters: number): z.ZodString {
  return textField(16 * maxCharacters).refine(
    (text) => text.length <= maxCharacters || countCharacters(text) <= maxCharacters,
    because({ en: `Use at most ${maxCharacters} characters.`, fr: `Utilisez au plus ${maxCharacters} caractères.` }),
  );
}

/** Text on one line, with runs of white space folded. */
export function lineField(maxLength: number): z.ZodString {
  return textField(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

const IN_RANGE = because({ en: 'Give a year from 2000 to 2199.', fr: 'Indiquez une année de 2000 à 2199.' });
const isInRange = (iso: string): boolean => /^2[01]/.test(iso);

/** A calendar date, YYYY-MM-DD. */
export const dateField = z.iso.date().refine(isInRange, IN_RANGE);
/** A wall-clock time, HH:mm. */
export const timeField = z.iso.time({ precision: -1 });
/** ISO 8601 with `Z` or, for a time at a place, that place's offset. */
export const instantField = z.iso.datetime({ offset: true }).refine(isInRange, IN_RANGE);

export const centsField = z.int().min(0).max(10_000_000);
export const latField = z.number().min(-90).max(90);
export const lngField = z.number().min(-180).max(180);

/** A number that arrives as text in a query. */
export function queryNumber<Schema extends z.ZodType<number, number>>(
  schema: Schema,
): z.ZodType<z.output<Schema>, number> {
  const toNumber = (value: unknown): unknown => (typeof value === 'string' && value.trim() ? Number(value) : value);
  return z.preprocess(toNumber, schema) as z.ZodType<z.output<Schema>, number>;
}

/** A list that arrives comma-separated in a query. */
export function queryList<Schema extends z.ZodArray>(schema: Schema): z.ZodType<z.output<Schema>, z.input<Schema>> {
  const toList = (value: unknown): unknown =>
    typeof value === 'string' && value.length <= MAX_QUERY_LIST_LENGTH
      ? value
          .split(',')
          .map((item) => item.trim())
          .filter(Boolean)
      : value;
  return z.preprocess(toList, schema) as z.ZodType<z.output<Schema>, z.input<Schema>>;
}

export const pageSizeField = queryNumber(z.int().min(1).max(100)).default(20);

/** A page of a list that is ordered by time. `cursor` is the `nextCursor` of the page before. */
export const timePagingSchema = z.object({
  limit: pageSizeField,
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([instantField, idField]))
    .transform(([at, id]) => ({ at: new Date(at), id }))
    .optional(),
});
export type Paging = z.output<typeof timePagingSchema>;

export const PREFERENCES = ['pets', 'smoking', 'luggage', 'quiet'] as const;
export type Preference = (typeof PREFERENCES)[number];
export const prefsField = z
  .array(z.enum(PREFERENCES))
  .max(PREFERENCES.length * 2)
  .overwrite((prefs) => PREFERENCES.filter((pref) => prefs.includes(pref)));
