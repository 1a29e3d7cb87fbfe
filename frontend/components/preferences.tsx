// The four ride preferences, to choose or to read.
import { PREFERENCES, type Preference } from '@carpool/domain/contracts/fields';
import Cigarette from 'lucide-react-native/icons/cigarette';
import Luggage from 'lucide-react-native/icons/luggage';
import PawPrint from 'lucide-react-native/icons/paw-print';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useI18n } from '@/src/i18n/i18n';
import { toggleItem } from '@/src/utils/toggle';
import { Badge } from './badge';
import { Chip, ChipRow } from './chip';
import type { LucideIcon } from './icon';

export const PREFERENCE_ICONS: Record<Preference, LucideIcon> = {
  pets: PawPrint,
  smoking: Cigarette,
  luggage: Luggage,
  quiet: VolumeX,
};

interface PreferenceChipsProps {
  value: readonly Preference[];
  onChange: (prefs: Preference[]) => void;
}

export function PreferenceChips({ value, onChange }: PreferenceChipsProps): ReactElement {
  const { t } = useI18n();
  return (
    <ChipRow>
      {PREFERENCES.map((pref) => (
        <Chip
          key={pref}
          label={t(`common.prefs.${pref}`)}
          icon={PREFERENCE_ICONS[pref]}
          selected={value.includes(pref)}
          onPress={() => onChange(toggleItem(value, pref))}
        />
      ))}
    </ChipRow>
  );
}

export function PreferenceBadges({ prefs }: { prefs: readonly Preference[] }): ReactElement {
  const { t } = useI18n();
  return (
    <ChipRow>
      {prefs.map((pref) => (
        <Badge key={pref} label={t(`common.prefs.${pref}`)} icon={PREFERENCE_ICONS[pref]} />
      ))}
    </ChipRow>
  );
}
