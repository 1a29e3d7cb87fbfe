// Decides between sign-in, profile setup and the app. A link that was opened waits behind the first two.
import { ROLES } from '@carpool/domain/contracts/user-contract';
import { useEffect, useState, type ReactElement } from 'react';
import { QueryState } from '@/components/query-state';
import { useLanguageOnAccount, useMeQuery } from '../hooks/use-account';
import { MeContext, useMe } from '../hooks/use-me';
import { ProfileSetupPage } from '../pages/profile-setup/profile-setup';
import { SignInPage } from '../pages/sign-in/sign-in';
import { useSessionStore } from '../store/session-store';
import { navigationRef } from './navigation';
import { SignedIn } from './signed-in';

function SetupGate(): ReactElement {
  const needsSetup = useMe().name === '';
  const [isNewcomer] = useState(needsSetup);
  useLanguageOnAccount();
  useEffect(() => {
    if (isNewcomer) return navigationRef.addListener('ready', () => navigationRef.navigate('Identity'));
  }, [isNewcomer]);
  return needsSetup ? <ProfileSetupPage /> : <SignedIn />;
}

function AccountGate(): ReactElement {
  return (
    <QueryState query={useMeQuery()}>
      {(me) => (
        <MeContext value={me}>
          <SetupGate />
        </MeContext>
      )}
    </QueryState>
  );
}

export function Gate(): ReactElement {
  const userId = useSessionStore((state) => state.session?.userId);
  return userId ? <AccountGate key={userId} /> : <SignInPage demoRoles={ROLES} />;
}
