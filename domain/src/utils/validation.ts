// Turns zod's findings into sentences in both languages, for the app's forms and the server alike.
import type * as z from 'zod';
import { invalidInput } from '../refusals/common-refusals';
import type { Text } from './text';

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

const MAX_REPORTED_FIELDS = 10;
const REQUIRED: Text = { en: 'This is required.', fr: 'Ce champ est obligatoire.' };
const NOT_VALID: Text = { en: 'This is not a valid value.', fr: 'Cette valeur n’est pas valide.' };

const EXPECTED: Partial<Record<string, Text>> = {
  string: { en: 'This must be text.', fr: 'Ce doit être du texte.' },
  number: { en: 'This must be a number.', fr: 'Ce doit être un nombre.' },
  int: { en: 'This must be a whole number.', fr: 'Ce doit être un nombre entier.' },
  array: { en: 'This must be a list.', fr: 'Ce doit être une liste.' },
  object: { en: 'This must be an object.', fr: 'Ce doit être un objet.' },
  boolean: { en: 'This must be true or false.', fr: 'Ce doit être vrai ou faux.' },
  date: { en: 'Give a real date as YYYY-MM-DD.', fr: 'Indiquez une date réelle au format AAAA-MM-JJ.' },
  time: { en: 'Give a time as HH:mm.', fr: 'Indiquez une heure au format HH:mm.' },
  datetime: { en: 'Give an ISO 8601 date and time.', fr: 'Indiquez une date et une heure ISO 8601.' },
  uuid: { en: 'This must be a UUID.', fr: 'Ce doit être un UUID.' },
};

/** The options of a `.refine` whose failure users will read. */
export function because(text: Text): { params: { text: Text } } {
  return { params: { text } };
}

function describeBound(origin: string, bound: number | bigint, side: Text): Text {
  if (origin === 'string')
    return { en: `Use ${side.en} ${bound} characters.`, fr: `Utilisez ${side.fr} ${bound} caractères.` };
  if (origin === 'array') return { en: `Choose ${side.en} ${bound}.`, fr: `Choisissez-en ${side.fr} ${bound}.` };
  return { en: `This must be ${side.en} ${bound}.`, fr: `Ce doit être ${side.fr} ${bound}.` };
}

export function describeIssue(issue: Issue): Text {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input === undefined ? REQUIRED : (EXPECTED[issue.expected] ?? NOT_VALID);
    case 'invalid_format':
      return EXPECTED[issue.format] ?? NOT_VALID;
    case 'too_small':
      if (issue.origin === 'string' && issue.minimum === 1) return REQUIRED;
      return describeBound(issue.origin, issue.minimum, { en: 'at least', fr: 'au moins' });
    case 'too_big':
      return describeBound(issue.origin, issue.maximum, { en: 'at most', fr: 'au plus' });
    case 'invalid_value':
      return { en: `Use one of: ${issue.values.join(', ')}.`, fr: `Valeurs permises : ${issue.values.join(', ')}.` };
    case 'custom':
      return (issue.params?.text as Text | undefined) ?? NOT_VALID;
    default:
      return NOT_VALID;
  }
}

/** Parses untrusted input, or throws a 400 that names each field at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const fields: Record<string, Text> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[issue.path.join('.') || 'body'] ??= describeIssue(issue);
  }
  throw invalidInput(fields);
}
