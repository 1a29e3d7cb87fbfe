// Sonner's own web build, which spares the first load Reanimated and Gesture Handler.
import type { ReactElement } from 'react';
import { Toaster } from 'sonner';

export { toast } from 'sonner';

const STYLE = {
  background: 'var(--card)',
  color: 'var(--ink)',
  borderColor: 'var(--edge)',
  borderRadius: 16,
  fontSize: '0.875rem',
};

export function Toasts(): ReactElement {
  // Under the title bar, so that Back stays in reach.
  return (
    <Toaster
      style={{ fontFamily: 'inherit' }}
      theme="system"
      position="top-center"
      offset={{ top: 64 }}
      mobileOffset={{ top: 64 }}
      toastOptions={{ style: STYLE }}
    />
  );
}
