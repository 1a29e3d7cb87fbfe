// The icon that goes with each status, so that colour is never the only sign.
import type { BookingStatus } from '@carpool/domain/contracts/booking-contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { LucideIcon } from '@/components/icon';

export const STATUS_ICONS: Record<BookingStatus, LucideIcon> = {
  requested: Hourglass,
  confirmed: CircleCheck,
  declined: CircleX,
  cancelled: CircleX,
  completed: Flag,
  refunded: Undo2,
};
