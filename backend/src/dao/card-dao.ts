// Saved cards: the processor's token, and just enough to tell them apart.
import type { Card, CardDraft } from '@carpool/domain/contracts/payment-contract';
import type { Db } from './database';

const PRIVATE = { userId: true, createdAt: true } as const;

export async function findCards(db: Db, userId: string): Promise<Card[]> {
  return (await db.card.findMany({ where: { userId }, orderBy: { createdAt: 'desc' }, omit: PRIVATE })) as Card[];
}

export async function upsertCard(db: Db, userId: string, draft: CardDraft, createdAt: Date): Promise<Card> {
  const { token, ...face } = draft;
  return (await db.card.upsert({
    where: { sameCard: { userId, ...face } },
    create: { ...draft, userId, createdAt },
    update: { token, createdAt },
    omit: PRIVATE,
  })) as Card;
}

/** False when the user has no such card. */
export async function deleteCard(db: Db, userId: string, id: string): Promise<boolean> {
  return (await db.card.deleteMany({ where: { id, userId } })).count > 0;
}

export async function removeCardsOf(db: Db, userId: string): Promise<void> {
  await db.card.deleteMany({ where: { userId } });
}
