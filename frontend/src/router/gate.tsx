// Decides between sign-in, profile setup and the app. A link that was opened waits behind the first two.
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/query-state';
import { meQuery } from '../api/user-api';
import { MeContext } from '../hooks/use-me';
import { SignedIn } from './signed-in';

export function Gate(): ReactElement {
  return (
    <QueryState query={useQuery(meQuery)}>
      {(me) => (
        <MeContext value={me}>
          <SignedIn />
        </MeContext>
      )}
    </QueryState>
  );
}
