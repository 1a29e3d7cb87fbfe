// The looks of a bubble, by whose it is and how far it has got.
import { cva } from 'class-variance-authority';

const OWN = 'rounded-br-md border-primary bg-primary';

export const bubbleClasses = cva(
  'max-w-[85%] flex-row flex-wrap content-center items-end justify-end gap-x-2 rounded-[20px] border px-3.5 py-2',
  {
    variants: {
      state: {
        received: 'rounded-bl-md border-line bg-card',
        sent: OWN,
        read: OWN,
        pending: 'rounded-br-md border-green-tint bg-green-tint',
        refused: 'rounded-br-md border-red-tint bg-red-tint',
      },
    },
  },
);

export const BUBBLE_INKS = {
  received: 'ink',
  sent: 'on-primary',
  read: 'on-primary',
  pending: 'ink',
  refused: 'ink',
} as const;

export const FIELD_CLASSES =
  'max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] border border-edge bg-card px-4 py-2.5 text-[16px] leading-[22px] text-ink focus:border-primary web:outline-none web:[field-sizing:content]';
