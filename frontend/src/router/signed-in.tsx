// Everything that runs for as long as someone is signed in.
import type { ReactElement } from 'react';
import { Navigator } from './navigator';

export function SignedIn(): ReactElement {
  return <Navigator />;
}
