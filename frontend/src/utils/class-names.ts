// Joins classes so that a later one overrides an earlier one of the same kind.
import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

export function cx(...classes: ClassValue[]): string {
  return twMerge(clsx(classes));
}
