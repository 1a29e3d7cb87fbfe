// Local push can't reach a closed app, so booking news and unread chat also go out by SMS or e-mail.
import { describeLine } from '@carpool/domain/rules/line-rules';
import type { Language, Text } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { inTransaction } from '../dao/database';
import { insertDeliveries } from '../dao/delivery-dao';
import { lockDueThreads, takeNotices, type Notice } from '../dao/notice-dao';
import type { OutgoingMessage } from '../ports/delivery-port';
import { toRide } from './thread-views';

const BATCH_SIZE = 500;
const MAX_LISTED = 5;
const SUBJECT: Text = { en: 'News on Carpool', fr: 'Du nouveau sur Carpool' };
const SUPPORT: Text = { en: 'Support', fr: 'Soutien' };
const FORMER_MEMBER: Text = { en: 'Former member', fr: 'Ancien membre' };
const COLON: Text = { en: ': ', fr: ' : ' };

function countTexts(count: number): Text {
  if (count === 1) return { en: '1 unread message', fr: '1 message non lu' };
  return { en: `${count} unread messages`, fr: `${count} messages non lus` };
}

const countOthers = (count: number): Text => ({ en: `…and ${count} more.`, fr: `…et ${count} de plus.` });

function nameThread({ otherName, ride }: Notice, language: Language): string {
  if (!ride) return otherName ?? SUPPORT[language];
  const { pickup, dropoff, pickupAt } = toRide(ride, language);
  return `${otherName || FORMER_MEMBER[language]} (${pickup.city} → ${dropoff.city}, ${pickupAt.slice(0, 10)})`;
}

/** What was written stays in the app: an SMS from us must not carry a stranger's words or links. */
function describeNotice(notice: Notice): string {
  const { language, lines, textCount } = notice;
  const news = lines.slice(-MAX_LISTED).map((line) => describeLine(line, language));
  if (textCount > 0) news.push(countTexts(textCount)[language]);
  return `${nameThread(notice, language)}${COLON[language]}${news.join('. ')}.`;
}

function toLetter(app: AppContext, notices: [Notice, ...Notice[]]): OutgoingMessage {
  const [{ contact, language, threadId }] = notices;
  const paragraphs = notices.slice(0, MAX_LISTED).map(describeNotice);
  if (notices.length > MAX_LISTED) paragraphs.push(countOthers(notices.length - MAX_LISTED)[language]);
  const link = `${app.publicUrl()}/app/${notices.length === 1 ? `thread/${threadId}` : 'inbox'}`;
  return { to: contact, subject: SUBJECT[language], body: [...paragraphs, link].join('\n') };
}

/** One letter for each person, whatever the number of threads and messages. */
export function sendDueNotices(app: AppContext, now: Date): Promise<number> {
  return inTransaction(app, async ({ db }) => {
    const threadIds = await lockDueThreads(db, now, BATCH_SIZE);
    if (threadIds.length === 0) return 0;
    const byContact = new Map<string, [Notice, ...Notice[]]>();
    for (const notice of await takeNotices(db, threadIds, now)) {
      if (!byContact.get(notice.contact)?.push(notice)) byContact.set(notice.contact, [notice]);
    }
    const letters = [...byContact.values()].map((notices) => toLetter(app, notices));
    await insertDeliveries(db, letters, false);
    return threadIds.length;
  });
}
