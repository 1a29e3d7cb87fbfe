// How a person is named. Past rides, chats and reviews outlive a deleted account, which has no name.
import type { I18n } from './i18n';

export function namePerson({ name }: { name: string }, { t }: Pick<I18n, 't'>): string {
  return name || t('chat.formerMember');
}
