// Brief messages at the top of the screen.
import { describeError } from '@/src/utils/api-error';
import { toast } from './toaster';

export { Toasts } from './toaster';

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
}

export function showBanner({ id, title, body, action }: Banner): void {
  const onClick = (): void => {
    toast.dismiss(id);
    action.onClick();
  };
  toast(title, { id, description: body, action: { ...action, onClick }, duration: 6000 });
}
