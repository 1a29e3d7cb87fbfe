// Canadian dollars as people read and type them. Amounts are whole cents everywhere else.
import type { Language } from './text';

const NO_BREAK_SPACE = '\u00a0';

/** `$1,044.00` in English, `1 044,00 $` in French. Written out because Hermes has a thin `Intl`. */
export function formatCents(cents: number, language: Language): string {
  const sign = cents < 0 ? '−' : '';
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const dollars = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, language === 'fr' ? NO_BREAK_SPACE : ',');
  const fraction = digits.slice(-2);
  return language === 'fr' ? `${sign}${dollars},${fraction}${NO_BREAK_SPACE}$` : `${sign}$${dollars}.${fraction}`;
}

/** Reads `20,50`, `20.5`, `$20.50` or `20,50 $`. Null when it is no amount, or an ambiguous one such as `1,234`. */
export function parseCents(typed: string): number | null {
  const bare = typed.replace(/\s/g, '').replace(/^(CAD|CA\$|C\$|\$)|(\$(CAD?)?|CAD)$/gi, '');
  const parts = /^(\d{0,7})(?:[.,](\d{0,2}))?$/.exec(bare);
  if (!parts || !/\d/.test(bare)) return null;
  return Number(parts[1]) * 100 + Number((parts[2] ?? '').padEnd(2, '0'));
}
