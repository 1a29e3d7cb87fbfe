// The two photos and the consent that an identity check needs.
import { useState } from 'react';
import { submitIdentity } from '../api/user-api';
import type { Photo } from '../ports/photo-picker';
import { describeError } from '../utils/api-error';
import { useAction } from './use-action';

interface IdentityDraft {
  document?: Photo;
  selfie?: Photo;
  consent?: boolean;
}

interface IdentityForm {
  draft: IdentityDraft;
  change: (changes: IdentityDraft) => void;
  /** Whether to point out what is missing. */
  wasTried: boolean;
  submit: () => void;
  isSubmitting: boolean;
  failure?: string;
}

export function useIdentityForm(): IdentityForm {
  const [draft, setDraft] = useState<IdentityDraft>({});
  const [wasTried, setWasTried] = useState(false);
  const send = useAction((files: [Blob, Blob]) => submitIdentity(...files), {
    // The same photos would only spend another try.
    onSuccess: () => {
      setDraft({ consent: true });
      setWasTried(false);
    },
    onError: undefined,
  });
  return {
    draft,
    change: (changes) => setDraft((current) => ({ ...current, ...changes })),
    wasTried,
    submit: () => {
      setWasTried(true);
      if (draft.document && draft.selfie && draft.consent) send.mutate([draft.document.file, draft.selfie.file]);
    },
    isSubmitting: send.isPending,
    failure: send.error ? describeError(send.error) : undefined,
  };
}
