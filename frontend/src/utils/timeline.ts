// Lays a thread's messages out as rows, with their delivery state and the separators between them.
import type { Message } from '@carpool/domain/contracts/chat-contract';
import type { Outgoing } from '../chat/chat-state';
import { dateOf, toPhoneTime } from './calendar';

export type Delivery = 'pending' | 'refused' | 'sent' | 'read';

export type TimelineRow = { key: string } & (
  { kind: 'day'; date: string } | { kind: 'unread' } | { kind: 'line'; message: Message } | BubbleRow
);

export interface BubbleRow {
  kind: 'bubble';
  body: string;
  /** One of these two, by whether the server has it. */
  message?: Message;
  outgoing?: Outgoing;
  /** Only on the reader's own messages. */
  delivery?: Delivery;
  /** The reader's latest stored message spells its delivery out. */
  isLatestOwn: boolean;
}

interface Reader {
  /** Who writes on the reader's side of the thread. */
  isOwn: (senderId: string | null) => boolean;
  otherReadSeq: number;
  firstUnreadSeq: number | undefined;
}

/** Newest first, for a list that grows upwards. */
export function toTimeline(messages: Message[], unsent: Outgoing[], reader: Reader): TimelineRow[] {
  const rows: TimelineRow[] = [];
  const latestOwn = messages.filter(({ kind, senderId }) => kind === 'text' && reader.isOwn(senderId)).at(-1);
  let day: string | undefined;
  for (const message of messages) {
    const { id, seq, body, senderId, clientId } = message;
    const date = dateOf(toPhoneTime(message.sentAt));
    if (date !== day) rows.push({ key: `day-${seq}`, kind: 'day', date });
    day = date;
    if (seq === reader.firstUnreadSeq) rows.push({ key: 'unread', kind: 'unread' });
    if (message.kind === 'system') rows.push({ key: id, kind: 'line', message });
    else if (!reader.isOwn(senderId)) rows.push({ key: id, kind: 'bubble', body, message, isLatestOwn: false });
    else {
      const delivery = seq <= reader.otherReadSeq ? 'read' : 'sent';
      // Keyed as it was while pending, so that the bubble stays in place.
      rows.push({ key: clientId ?? id, kind: 'bubble', body, message, delivery, isLatestOwn: message === latestOwn });
    }
  }
  for (const outgoing of unsent) {
    const delivery = outgoing.refusal ? 'refused' : 'pending';
    rows.push({ key: outgoing.clientId, kind: 'bubble', body: outgoing.body, outgoing, delivery, isLatestOwn: false });
  }
  return rows.reverse();
}
