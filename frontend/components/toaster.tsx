// Sonner on phones.
import type { ReactElement } from 'react';
import { Toaster } from 'sonner-native';

export { toast } from 'sonner-native';

export function Toasts(): ReactElement {
  return <Toaster theme="system" position="top-center" />;
}
