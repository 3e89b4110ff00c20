import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Resource } from '../../api/resource';
import { ChipRow } from '../ui/ChipRow';
import { Skeleton } from '../ui/Skeleton';

interface CategoryChipsProps {
  resource: Resource<string[]>;
  /** `undefined` selects every category. */
  value: string | undefined;
  onChange: (category: string | undefined) => void;
}

export function CategoryChips({
  resource,
  value,
  onChange,
}: CategoryChipsProps): ReactElement | null {
  const { t } = useTranslation(['news', 'common']);
  const { status, data: listedCategories = [] } = resource;

  if (status === 'loading') {
    return (
      <View className="mb-2 h-11 flex-row items-center gap-2 overflow-hidden px-5">
        <Skeleton className="h-[38px] w-14 rounded-full" />
        <Skeleton className="h-[38px] w-20 rounded-full" />
        <Skeleton className="h-[38px] w-20 rounded-full" />
        <Skeleton className="h-[38px] w-24 rounded-full" />
      </View>
    );
  }

  // The selected chip stays even if the server no longer lists its category.
  const categories = [...new Set([undefined, ...listedCategories, value])];
  if (categories.length === 1) {
    return null;
  }
  return (
    <ChipRow
      aria-label={t('categories')}
      className="mb-2"
      options={categories.map((category) => ({
        value: category,
        label: category ?? t('common:all'),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
