import { TrendingDown, TrendingUp } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { endArticlePromotion } from '../../api/generated/client';
import { useAction } from '../../hooks/useAction';
import { formatDateTime } from '../../i18n/format';
import { isPromoted } from '../../records/promotion';
import type { StoredRecord } from '../../records/recordDefinition';
import { BreakingButton } from '../breaking/BreakingButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { PromotionDialog } from './PromotionDialog';

export function ArticleOverrides({ article }: { article: StoredRecord }): ReactNode {
  const { t } = useTranslation();
  const [isPromoting, setIsPromoting] = useState(false);
  const promotionEnd = useAction(() => endArticlePromotion(article.id));
  return (
    <>
      <BreakingButton article={article} />
      {isPromoted(article) ? (
        <Notice
          tone="neutral"
          icon={TrendingUp}
          actions={
            <Button
              icon={TrendingDown}
              isPending={promotionEnd.isPending}
              onClick={() => promotionEnd.mutate()}
            >
              {t('promotion.end')}
            </Button>
          }
        >
          {t('promotion.activeUntil', {
            priority: article.promotionPriority,
            time: formatDateTime(article.promotedUntil),
          })}
        </Notice>
      ) : (
        <Button icon={TrendingUp} onClick={() => setIsPromoting(true)}>
          {t('promotion.promote')}
        </Button>
      )}
      {isPromoting && (
        <PromotionDialog articleId={article.id} onClose={() => setIsPromoting(false)} />
      )}
    </>
  );
}
