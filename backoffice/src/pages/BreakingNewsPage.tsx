import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { BreakingButton } from '../components/breaking/BreakingButton';
import { Page } from '../components/layout/Page';
import { RecordBadges } from '../components/records/RecordBadges';
import { RecordBrowser } from '../components/records/RecordBrowser';
import { RecordThumbnail } from '../components/records/RecordThumbnail';
import { LinkButton } from '../components/ui/Button';
import { useRecordSearch } from '../hooks/useRecordSearch';
import { getRecordPath } from '../records/definitions';
import { formatField, formatRecordName } from '../records/formatField';
import { articles } from '../records/newsDefinitions';
import type { StoredRecord } from '../records/recordDefinition';

function ArticleRow({ article }: { article: StoredRecord }): ReactNode {
  return (
    <li className="flex gap-x-6 gap-y-3 px-5 py-4 max-sm:flex-col sm:items-center">
      <div className="flex flex-1 gap-3">
        <RecordThumbnail definition={articles} record={article.record} />
        <div>
          <Link
            to={getRecordPath('articles', article.id)}
            className="wrap-anywhere font-medium hover:text-primary"
          >
            {formatRecordName(articles, article.record)}
          </Link>
          <div className="mt-1 flex flex-wrap items-center gap-x-3 gap-y-1 text-[13px] font-light text-secondary">
            {formatField(articles, article.record, 'publishedAt')}
            {(article.isBreakingActive || article.isHidden) && <RecordBadges stored={article} />}
          </div>
        </div>
      </div>
      <BreakingButton article={article} />
    </li>
  );
}

export function BreakingNewsPage(): ReactNode {
  const { t } = useTranslation();
  const recordSearch = useRecordSearch('articles');
  return (
    <Page
      title={t('breaking.title')}
      description={t('breaking.description')}
      actions={
        <LinkButton to="/records/articles/new" variant="primary" icon={Plus}>
          {t('recordTypes.articles.create')}
        </LinkButton>
      }
    >
      <RecordBrowser type="articles" recordSearch={recordSearch}>
        {(records) => (
          <ul className="divide-y">
            {records.map((article) => (
              <ArticleRow key={article.id} article={article} />
            ))}
          </ul>
        )}
      </RecordBrowser>
    </Page>
  );
}
