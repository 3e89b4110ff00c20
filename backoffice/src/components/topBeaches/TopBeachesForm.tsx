import { Plus, Umbrella } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { toast } from 'react-hot-toast';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import {
  type Beach,
  getTopBeachesDraft,
  publishTopBeaches,
  type TopBeachesDraft,
} from '../../api/generated/client';
import { refreshQueries } from '../../api/queryClient';
import { buildChoices, topBeachesSchema } from '../../domain/topBeaches';
import { useApiForm } from '../../hooks/useApiForm';
import { Form } from '../form/Form';
import { SaveBar } from '../form/SaveBar';
import { UNGUARDED_NAVIGATION } from '../form/UnsavedChangesGuard';
import { LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { DraftNotice } from './DraftNotice';
import { PublishControls } from './PublishControls';
import { RankingList } from './RankingList';

interface TopBeachesFormProps {
  date: string;
  draft: TopBeachesDraft;
  beaches: Beach[];
}

export function TopBeachesForm({ date, draft, beaches }: TopBeachesFormProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  // If a source takes the list over, the form must still guard its unsaved input.
  const [isReadOnly] = useState(draft.isReadOnly);
  const [defaultValues] = useState({
    version: draft.version,
    entries: buildChoices(draft.entries),
  });
  const form = useApiForm({
    schema: topBeachesSchema,
    defaultValues,
    sendValues: async (publication, { isOverwriting }) => {
      const { version } = isOverwriting ? await getTopBeachesDraft(date) : publication;
      return publishTopBeaches(date, { ...publication, version });
    },
    onSuccess: async () => {
      toast.success(t('topBeaches.published'));
      await refreshQueries();
      await navigate({ search: `date=${date}` }, UNGUARDED_NAVIGATION);
    },
  });

  const missingBeachCount = defaultValues.entries.length - beaches.length;
  if (missingBeachCount > 0 && !isReadOnly) {
    return (
      <Card>
        <EmptyState
          icon={Umbrella}
          title={t('topBeaches.tooFewBeaches')}
          message={t('topBeaches.missingBeaches', { count: missingBeachCount })}
        >
          <LinkButton to="/records/beaches/new" variant="primary" icon={Plus}>
            {t('recordTypes.beaches.create')}
          </LinkButton>
        </EmptyState>
      </Card>
    );
  }
  return (
    <Form form={form} isReadOnly={isReadOnly}>
      <DraftNotice draft={draft} />
      <Card isFlush>
        <RankingList beaches={beaches} />
      </Card>
      {!isReadOnly && (
        <SaveBar error={form.error} onOverwrite={form.submitOverConflict}>
          <PublishControls date={date} />
        </SaveBar>
      )}
    </Form>
  );
}
