import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventCategory } from '../../api/generated/models';
import { Badge } from '../ui/Badge';
import { CATEGORY_STYLES } from './categoryStyles';

export function CategoryBadge({ category }: { category: EventCategory }): ReactElement {
  const { t } = useTranslation('events');
  return (
    <Badge
      label={t(`category.${category}`)}
      tone={CATEGORY_STYLES[category].tone}
      className="shrink self-start"
    />
  );
}
