// How long the seats stay held.
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { useCountdown } from '@/src/hooks/use-countdown';
import { useI18n } from '@/src/i18n/i18n';

const HURRY_SEC = 120;

export function HoldTimer({ expiresAt }: { expiresAt: string }): ReactElement | null {
  const { t } = useI18n();
  const leftSec = useCountdown(expiresAt);
  if (leftSec === 0) return null;
  const time = `${Math.floor(leftSec / 60)}:${String(leftSec % 60).padStart(2, '0')}`;
  return (
    <View role="timer" className="shrink pr-2">
      <Badge icon={Timer} tone={leftSec < HURRY_SEC ? 'amber' : 'blue'} label={t('booking.checkout.held', { time })} />
    </View>
  );
}
