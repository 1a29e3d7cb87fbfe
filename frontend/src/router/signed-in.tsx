// Everything that runs for as long as someone is signed in.
import type { ReactElement } from 'react';
import { ChatClientContext } from '../hooks/use-chat';
import { useChatSession } from '../hooks/use-chat-session';
import { useMe } from '../hooks/use-me';
import { usePush } from '../hooks/use-push';
import { useTracking } from '../hooks/use-tracking';
import { Navigator } from './navigator';

export function SignedIn(): ReactElement {
  const { id } = useMe();
  const chat = useChatSession(id);
  usePush(id);
  useTracking(id);
  return <ChatClientContext value={chat}>{chat && <Navigator />}</ChatClientContext>;
}
