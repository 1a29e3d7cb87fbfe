// The user's trusted contacts.
import { MAX_CONTACTS } from '@carpool/domain/contracts/safety-contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/button';
import { MenuGroup, MenuRow } from '@/components/menu';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useContacts, useRemoveContact } from '@/src/hooks/use-contacts';
import { useI18n } from '@/src/i18n/i18n';
import { ContactForm } from './components/contact-form';

export function ContactsPage(): ReactElement {
  const { t, format } = useI18n();
  const query = useContacts();
  const remove = useRemoveContact();
  return (
    <Screen title={t('safety.share.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ contacts }) => (
          <>
            <Notice icon={ShieldCheck} message={t('safety.contacts.intro')} />
            {contacts.length > 0 && (
              <MenuGroup title={t('safety.contacts.count', { count: contacts.length, max: MAX_CONTACTS })}>
                {contacts.map((contact) => (
                  <MenuRow
                    key={contact.id}
                    icon={UserRound}
                    tone="blue"
                    label={contact.name}
                    hint={format.contact(contact.phoneOrEmail)}
                    trailing={
                      <IconButton
                        icon={Trash}
                        tone="muted"
                        label={`${t('common.remove')} ${contact.name}`}
                        onPress={() => remove(contact)}
                      />
                    }
                  />
                ))}
              </MenuGroup>
            )}
            {contacts.length < MAX_CONTACTS ? (
              <ContactForm />
            ) : (
              <Notice tone="grey" message={t('safety.contacts.full')} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
