// The Profile tab: who the user is, and the way to everything about their account.
import type { IdStatus } from '@carpool/domain/contracts/user-contract';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/button';
import { MenuGroup, MenuRow } from '@/components/menu';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import type { Tone } from '@/config/theme';
import { useMeQuery, useSignOut } from '@/src/hooks/use-account';
import { useMe } from '@/src/hooks/use-me';
import { useRefetchOnReturn } from '@/src/hooks/use-refetch-on-return';
import { useI18n } from '@/src/i18n/i18n';
import { useAppNavigation } from '@/src/router/navigation';
import { ProfileHero } from './components/profile-hero';
import { PROFILE_MENU } from './profile-menu';

const ID_TONES: Record<IdStatus, Tone> = { none: 'amber', pending: 'amber', verified: 'green', failed: 'red' };

export function ProfilePage(): ReactElement {
  const { t, format } = useI18n();
  const me = useMe();
  const meQuery = useMeQuery();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const edit = (
    <IconButton
      icon={Pencil}
      label={t('account.edit.title')}
      tone="on-hero"
      className="bg-black/20"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
  useRefetchOnReturn(meQuery.refetch);
  return (
    <Screen hero={<ProfileHero person={me} headingLevel={1} action={edit} />} onRefresh={meQuery.refetch}>
      {me.strikes > 0 && (
        <Notice
          tone="amber"
          title={t('account.profile.strikes', { count: me.strikes })}
          message={t('account.profile.strikesHint')}
        />
      )}
      <MenuGroup>
        <MenuRow
          icon={ShieldCheck}
          tone={ID_TONES[me.idStatus]}
          label={t('account.identity.title')}
          hint={t(`account.profile.idStatus.${me.idStatus}`)}
          onPress={() => navigation.navigate('Identity')}
        />
        <MenuRow
          icon={Star}
          tone="amber"
          label={t('account.profile.public')}
          onPress={() => navigation.navigate('Person', { id: me.id })}
        />
      </MenuGroup>
      {PROFILE_MENU.map(({ group, rows }) => (
        <MenuGroup key={group} title={t(`account.profile.groups.${group}`)}>
          {rows.map(({ page, title, icon, tone }) => (
            <MenuRow key={page} icon={icon} tone={tone} label={t(title)} onPress={() => navigation.navigate(page)} />
          ))}
        </MenuGroup>
      ))}
      <Button
        label={t('account.signOut.action')}
        variant="outline"
        icon={LogOut}
        busy={signOut.isPending}
        onPress={signOut.start}
      />
      <Text variant="small" tone="muted" className="text-center">
        {t('account.profile.signedInAs', { contact: format.contact(me.contact) })}
      </Text>
    </Screen>
  );
}
