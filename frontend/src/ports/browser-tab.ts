// Keeps a browser tab's declared language and its session up to date.
import { useLanguageStore } from '../store/language-store';
import { currentSession, useSessionStore } from '../store/session-store';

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
