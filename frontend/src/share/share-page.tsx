// What a trusted contact sees: the trip, or why they can't, in their browser's language or the other one.
import type { Language } from '@carpool/domain/utils/text';
import { useEffect, useState, type ReactElement } from 'react';
import { safety as english } from '../i18n/en/safety';
import { createFormats } from '../i18n/formats';
import { safety as french } from '../i18n/fr/safety';
import { createTranslators } from '../i18n/translator';
import { useSharedTrip } from './share-data';
import { SharedTripView } from './shared-trip-view';

const TRANSLATORS = createTranslators({ en: { safety: english }, fr: { safety: french } });

export function SharePage({ token }: { token: string }): ReactElement {
  const [language, setLanguage] = useState<Language>(navigator.language.startsWith('fr') ? 'fr' : 'en');
  const otherLanguage = language === 'en' ? 'fr' : 'en';
  const t = TRANSLATORS[language];
  const { latest, fault } = useSharedTrip(token, language);
  const standIn = t(fault === 'ended' ? 'safety.page.ended' : 'safety.live.title');
  const title = latest ? t('safety.page.title', { name: latest.trip.travellerName }) : standIn;

  useEffect(() => {
    document.documentElement.lang = language;
    document.title = title;
  }, [language, title]);

  return (
    <div className="mx-auto max-w-2xl">
      <header className="flex items-center gap-3 rounded-b-3xl bg-hero p-4 text-on-hero">
        <h1 className="min-w-0 flex-1 break-words text-xl font-bold">{title}</h1>
        <button
          lang={otherLanguage}
          className="min-h-11 rounded-full bg-black/20 px-4 text-sm font-semibold active:opacity-70"
          onClick={() => setLanguage(otherLanguage)}
        >
          {t('safety.page.otherLanguage')}
        </button>
      </header>
      <main className="flex flex-col gap-3 p-4">
        {fault === 'offline' && (
          <p role="status" className="rounded-2xl bg-amber-tint p-3 text-sm font-semibold text-amber">
            {t('safety.page.offline')}
          </p>
        )}
        {latest ? (
          <SharedTripView {...latest} words={{ t, format: createFormats(language) }} />
        ) : (
          <p className="px-4 py-16 text-center text-muted">
            {t(fault === 'ended' ? 'safety.page.endedHint' : 'safety.page.loading')}
          </p>
        )}
      </main>
    </div>
  );
}
