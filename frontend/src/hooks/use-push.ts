// Shows pushes: as a banner in the app, or in the phone's tray when the app is behind. A tap opens their page.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showBanner } from '@/components/toast';
import { currentI18n } from '../i18n/i18n';
import { notificationTray } from '../ports/notification-tray';
import { localPush, type PushMessage, type PushTarget } from '../ports/push-port';
import { navigationRef } from '../router/navigation';

function openTarget(target: PushTarget): void {
  if (navigationRef.isReady()) return navigationRef.navigate(target.page, { id: target.id });
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    openTarget(target);
  });
}

function show(message: PushMessage): void {
  if (AppState.currentState !== 'active' && notificationTray) return void notificationTray.post(message);
  const { title, body, target } = message;
  const action = { label: currentI18n().t('chat.open'), onClick: (): void => openTarget(target) };
  showBanner({ id: target.id, title, body, action });
}

export function usePush(userId: string): void {
  useEffect(() => {
    localPush.register(userId);
    const stopShowing = localPush.onMessage(show);
    const closeTray = notificationTray?.open(currentI18n().t('chat.channel'), openTarget);
    return () => {
      localPush.register(null);
      stopShowing();
      closeTray?.();
    };
  }, [userId]);
}
