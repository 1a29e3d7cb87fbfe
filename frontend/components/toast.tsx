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

export function Toasts(): ReactElement {
  return <Toaster theme="system" position="top-center" />;
}
