// The Publish tab.
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/screen';
import { Spinner } from '@/components/spinner';
import { useMe } from '@/src/hooks/use-me';
import { usePublish } from '@/src/hooks/use-publishing';
import { useTerms, useToday } from '@/src/hooks/use-terms';
import { useI18n } from '@/src/i18n/i18n';
import { startBlank } from '@/src/utils/trip-form';
import { Introduction } from './components/introduction';
import { TripEditor } from './components/trip-editor';

function BlankForm({ onPublished }: { onPublished: () => void }): ReactElement {
  const { t } = useI18n();
  const publish = usePublish('push');
  return (
    <TripEditor
      purpose="publish"
      title={t('publish.title')}
      initial={startBlank(useToday(), useMe().prefs)}
      introduction={<Introduction />}
      onSave={(draft) => publish(draft).then(onPublished)}
    />
  );
}

export function PublishPage(): ReactElement {
  const { t } = useI18n();
  // A tab stays mounted, so each published trip makes way for a new form.
  const [round, setRound] = useState(0);
  // The form keeps the date that it starts with, so it waits for the server's clock.
  if (useTerms().isLoading)
    return (
      <Screen title={t('publish.title')}>
        <Spinner large />
      </Screen>
    );
  return <BlankForm key={round} onPublished={() => setRound(round + 1)} />;
}
