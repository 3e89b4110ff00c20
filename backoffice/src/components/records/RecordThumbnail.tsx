import type { ReactNode } from 'react';

import {
  listFields,
  type RecordDefinition,
  type RecordValues,
} from '../../records/recordDefinition';
import { Thumbnail } from '../ui/Thumbnail';

interface RecordThumbnailProps {
  definition: RecordDefinition;
  record: RecordValues;
}

export function RecordThumbnail({ definition, record }: RecordThumbnailProps): ReactNode {
  const imageFieldName = listFields(definition).find(([, kind]) => kind === 'image')?.[0];
  const url = imageFieldName && (record[imageFieldName] as string | null);
  return <Thumbnail url={url} fallbackIcon={definition.icon} className="size-11" />;
}
