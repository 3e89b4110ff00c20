import { Zap, ZapOff } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { endBreakingNews } from '../../api/generated/client';
import { useAction } from '../../hooks/useAction';
import type { StoredRecord } from '../../records/recordDefinition';
import { Button } from '../ui/Button';
import { BreakingDialog } from './BreakingDialog';

export function BreakingButton({ article }: { article: StoredRecord }): ReactNode {
  const { t } = useTranslation();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const breakingEnd = useAction(() => endBreakingNews(article.id), t('breaking.ended'));
  return (
    <>
      {article.isBreakingActive && article.breakingConfirmedAt ? (
        <Button
          variant="dangerOutline"
          icon={ZapOff}
          isPending={breakingEnd.isPending}
          onClick={() => breakingEnd.mutate()}
        >
          {t('breaking.end')}
        </Button>
      ) : (
        <Button icon={Zap} disabled={article.isHidden} onClick={() => setIsPreviewing(true)}>
          {t(article.isBreakingActive ? 'breaking.review' : 'breaking.mark')}
        </Button>
      )}
      {isPreviewing && (
        <BreakingDialog articleId={article.id} onClose={() => setIsPreviewing(false)} />
      )}
    </>
  );
}
