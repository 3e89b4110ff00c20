import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PAGE_SIZE } from '../../config';
import { IconButton } from './IconButton';

interface PaginationProps {
  /** Starts at 1. */
  page: number;
  totalCount: number;
  onChange: (page: number) => void;
}

export function Pagination({ page, totalCount, onChange }: PaginationProps): ReactNode {
  const { t } = useTranslation();
  const last = Math.min(page * PAGE_SIZE, totalCount);
  const first = Math.min((page - 1) * PAGE_SIZE + 1, last);
  if (page === 1 && last === totalCount) {
    return null;
  }
  return (
    <div className="flex items-center border-t py-2 pl-5 pr-3">
      <p aria-live="polite" className="flex-1 tabular-nums text-secondary">
        {t('common.pageRange', { first, last, totalCount })}
      </p>
      <IconButton
        icon={ChevronLeft}
        label={t('common.previousPage')}
        disabled={page === 1}
        onClick={() => onChange(page - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('common.nextPage')}
        disabled={last === totalCount}
        onClick={() => onChange(page + 1)}
      />
    </div>
  );
}
