// Brief messages at the top of the screen.
import type { ReactElement } from 'react';
import { toast, Toaster } from 'sonner-native';
import { describeError } from '@/src/utils/api-error';

export function showToast(message: string): void {
  toast.success(message);
}

export function showProblem(message: string): void {
  toast.error(message);
}

export function showError(error: unknown): void {
  showProblem(describeError(error));
}

interface Banner {
  /** A later banner with the same id takes its place. */
  id: string;
  title: string;
  body: string;
  action: { label: string; onClick: () => void };
  /** Stays until it is dismissed, for a reader who is away. */
  waits: boolean;
}

export function showBanner({ id, title, body, action, waits }: Banner): void {
  const onClick = (): void => {
    toast.dismiss(id);
    action.onClick();
  };
  toast(title, {
    id,
    description: body,
    action: { ...action, onClick },
    duration: waits ? Infinity : 6000,
    closeButton: waits,
  });
}

export function Toasts(): ReactElement {
  return <Toaster theme="system" position="top-center" />;
}
