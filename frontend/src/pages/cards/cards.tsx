// Saved cards: add one, or remove one.
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { MenuGroup, MenuRow } from '@/components/menu';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useSavedCards } from '@/src/hooks/use-wallet';
import { describeCard } from '@/src/i18n/card-text';
import { useI18n } from '@/src/i18n/i18n';
import { CardSheet } from './components/card-sheet';
import { PrivacyNote } from './components/privacy-note';

export function CardsPage(): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { query, save, askToRemove } = useSavedCards();
  const [isAdding, setAdding] = useState(false);
  const add = { icon: Plus, label: t('wallet.cards.add'), onPress: () => setAdding(true) };
  return (
    <Screen title={t('wallet.cards.title')}>
      <QueryState query={query}>
        {({ cards }) =>
          cards.length === 0 ? (
            <EmptyState icon={CreditCard} title={t('wallet.cards.emptyTitle')} message={t('wallet.cards.emptyMessage')}>
              <Button {...add} />
            </EmptyState>
          ) : (
            <>
              <MenuGroup>
                {cards.map((card) => {
                  const { name, expiry } = describeCard(card, i18n);
                  const remove = (
                    <IconButton
                      icon={Trash}
                      tone="red"
                      label={t('wallet.cards.remove', { card: name })}
                      onPress={() => askToRemove(card)}
                    />
                  );
                  return (
                    <MenuRow key={card.id} icon={CreditCard} tone="blue" label={name} hint={expiry} trailing={remove} />
                  );
                })}
              </MenuGroup>
              <Button variant="dashed" {...add} />
              <PrivacyNote message={t('wallet.cards.privacy')} />
            </>
          )
        }
      </QueryState>
      {isAdding && <CardSheet submitLabel={t('wallet.cards.save')} onCard={save} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
