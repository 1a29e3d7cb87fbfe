// The language, notices outside the app, and the way to delete the account.
import { LANGUAGES } from '@carpool/domain/utils/text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { RadioCard, RadioGroup, SwitchRow } from '@/components/choice';
import { MenuGroup, MenuRow } from '@/components/menu';
import { Screen } from '@/components/screen';
import { chooseLanguage, useOutsideNotices } from '@/src/hooks/use-account';
import { useMe } from '@/src/hooks/use-me';
import { LANGUAGE_NAMES, useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';

export function SettingsPage(): ReactElement {
  const { t, language } = useI18n();
  const { contact, outsideNotices } = useMe();
  const navigation = useAppNavigation();
  const notices = useOutsideNotices();
  return (
    <Screen title={t('account.settings.title')}>
      <Card title={t('account.settings.language')}>
        <RadioGroup label={t('account.settings.language')}>
          {LANGUAGES.map((option) => (
            <RadioCard
              key={option}
              label={LANGUAGE_NAMES[option]}
              selected={option === language}
              onPress={() => chooseLanguage(option)}
            />
          ))}
        </RadioGroup>
      </Card>
      <Card title={t('account.settings.notices')}>
        <SwitchRow
          label={t(contact.includes('@') ? 'account.settings.byEmail' : 'account.settings.bySms')}
          hint={t('account.settings.noticesHint')}
          value={notices.isPending ? notices.variables : outsideNotices}
          onChange={notices.mutate}
        />
      </Card>
      <MenuGroup>
        <MenuRow
          icon={UserRoundX}
          tone="red"
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuGroup>
    </Screen>
  );
}
