// The app's one socket. Any screen may listen to it: `link.on('ping:new', …)`.
import { API_URL } from '@/config/api-url';
import { createSocketLink } from '../chat/socket-link';
import { currentI18n } from '../i18n/i18n';
import { currentSession } from '../store/session-store';
import { refreshSession } from './client';

export const link = createSocketLink({
  url: API_URL,
  getAuth: () => ({ token: currentSession()?.sessionToken ?? '', language: currentI18n().language }),
  refreshSession,
});
