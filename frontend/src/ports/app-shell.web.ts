// What surrounds the app in a browser: the page's language, its other tabs, and a copy of it for offline reloads.
import { useLanguageStore } from '../store/language-store';
import { currentSession, useSessionStore } from '../store/session-store';

export { Fragment as AppShell } from 'react';

function declareLanguage(): void {
  document.documentElement.lang = useLanguageStore.getState().language;
}

declareLanguage();
useLanguageStore.subscribe(declareLanguage);

// Tabs share one session, so a sign-in or sign-out in another one is followed here.
window.addEventListener('storage', ({ key }) => {
  if (!key?.endsWith('.session')) return;
  const userId = currentSession()?.userId;
  void useSessionStore.persist.rehydrate();
  if (currentSession()?.userId !== userId) window.location.reload();
});

// A build's files are part of the worker's address, so each new build installs a new worker.
const files = [...document.querySelectorAll('script[src], link[rel=stylesheet]')].map(
  (element) => element.getAttribute('src') ?? element.getAttribute('href'),
);
// Absent on plain HTTP, except on this machine.
if ('serviceWorker' in navigator)
  void navigator.serviceWorker.register(`/app/service-worker.js?files=${files.join(',')}`);
