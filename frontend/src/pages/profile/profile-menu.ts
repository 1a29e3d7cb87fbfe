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
      { page: 'Rewards', title: 'wallet.rewards.title', icon: Gift, tone: 'orange' },
      { page: 'Cards', title: 'wallet.cards.title', icon: CreditCard, tone: 'blue' },
      { page: 'PaymentHistory', title: 'wallet.history.title', icon: ReceiptText, tone: 'purple' },
      { page: 'Earnings', title: 'wallet.earnings.title', icon: Wallet, tone: 'green' },
    ],
  },
  {
    group: 'travel',
    rows: [
      { page: 'Vehicles', title: 'account.vehicles.title', icon: CarFront, tone: 'blue' },
      { page: 'RouteAlerts', title: 'search.alerts.title', icon: BellRing, tone: 'amber' },
      { page: 'Contacts', title: 'safety.share.title', icon: HeartHandshake, tone: 'red' },
      { page: 'Blocked', title: 'chat.block.title', icon: Ban, tone: 'grey' },
    ],
  },
  {
    group: 'app',
    rows: [
      { page: 'Settings', title: 'account.settings.title', icon: Settings, tone: 'grey' },
      { page: 'Help', title: 'account.help.title', icon: CircleQuestionMark, tone: 'purple' },
      { page: 'Support', title: 'account.help.support', icon: Headset, tone: 'green' },
    ],
  },
] as const;
