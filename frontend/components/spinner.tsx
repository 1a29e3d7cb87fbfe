// The sign that something is on its way.
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Colour } from '@/config/theme';
import { useColours } from '@/src/hooks/use-colours';
import { useI18n } from '@/src/i18n/i18n';

export function Spinner({ tone = 'green', large }: { tone?: Colour; large?: boolean }): ReactElement {
  const { t } = useI18n();
  const colours = useColours();
  return <ActivityIndicator aria-label={t('common.loading')} color={colours[tone]} size={large ? 'large' : 'small'} />;
}
