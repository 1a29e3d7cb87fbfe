// The pages that the Profile tab leads to, in groups.
import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import Headset from 'lucide-react-native/icons/headset';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';

export const PROFILE_MENU = [
  {
    group: 'money',
    rows: [
      { page: 'Rewards', icon: Gift, tone: 'orange' },
      { page: 'Cards', icon: CreditCard, tone: 'blue' },
      { page: 'PaymentHistory', icon: ReceiptText, tone: 'purple' },
      { page: 'Earnings', icon: Wallet, tone: 'green' },
    ],
  },
  {
    group: 'travel',
    rows: [
      { page: 'Vehicles', icon: CarFront, tone: 'blue' },
      { page: 'RouteAlerts', icon: BellRing, tone: 'amber' },
      { page: 'Contacts', icon: HeartHandshake, tone: 'red' },
      { page: 'Blocked', icon: Ban, tone: 'grey' },
    ],
  },
  {
    group: 'app',
    rows: [
      { page: 'Settings', icon: Settings, tone: 'grey' },
      { page: 'Help', icon: CircleQuestionMark, tone: 'purple' },
      { page: 'Support', icon: Headset, tone: 'green' },
    ],
  },
] as const;
