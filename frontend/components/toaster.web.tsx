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

const ACTION_STYLE = {
  background: 'var(--primary)',
  color: 'var(--on-primary)',
  borderRadius: 22,
  height: 44,
  paddingInline: 16,
  fontSize: '0.875rem',
  fontWeight: 600,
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
      toastOptions={{ style: STYLE, actionButtonStyle: ACTION_STYLE }}
    />
  );
}
