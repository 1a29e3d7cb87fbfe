// The one error type that reaches users: a status, a stable code and a reason in both languages.
import type { Language, Text } from '../utils/text';

type RefusalStatus = 400 | 401 | 402 | 403 | 404 | 409 | 410 | 413 | 429 | 500 | 503;

interface RefusalExtras {
  /** The reason beside each input field at fault. */
  fields?: Record<string, Text>;
  /** Figures that a client acts on, such as a new total. */
  details?: Record<string, unknown>;
}

/** The `error` member of a failed HTTP reply or socket acknowledgement. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
  details?: Record<string, unknown>;
}

export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    readonly text: Text,
    readonly extras: RefusalExtras = {},
  ) {
    super(text.en);
  }

  toBody(language: Language): ErrorBody {
    const { fields, details } = this.extras;
    return {
      code: this.code,
      message: this.text[language],
      fields: fields && Object.fromEntries(Object.entries(fields).map(([name, text]) => [name, text[language]])),
      details,
    };
  }
}
