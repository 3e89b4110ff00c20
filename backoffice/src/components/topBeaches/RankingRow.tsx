import { useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import { clsx } from 'clsx';
import { GripVertical, Umbrella } from 'lucide-react';
import { type ReactNode, use } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Beach, TopBeachesPublication } from '../../api/generated/client';
import { ChoiceInput } from '../form/ChoiceInput';
import { Field } from '../form/Field';
import { ReadOnlyContext } from '../form/Form';
import { TextInput } from '../form/textInputs';
import { IconButton } from '../ui/IconButton';
import { Thumbnail } from '../ui/Thumbnail';

interface RankingRowProps {
  id: string;
  index: number;
  beaches: Beach[];
}

export function RankingRow({ id, index, beaches }: RankingRowProps): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = use(ReadOnlyContext);
  const {
    attributes,
    listeners,
    setNodeRef,
    setActivatorNodeRef,
    transform,
    transition,
    isDragging,
  } = useSortable({ id });
  const { beachId } = useWatch<TopBeachesPublication, 'entries'>({ name: 'entries' })[index];
  const rank = index + 1;

  return (
    <li
      ref={setNodeRef}
      style={{ transform: CSS.Translate.toString(transform && { ...transform, x: 0 }), transition }}
      className={clsx(
        'relative flex items-center gap-2 bg-white px-4 py-2.5 max-md:flex-wrap sm:gap-3',
        isDragging && 'z-10 shadow-xl',
      )}
    >
      <span
        className={clsx(
          'flex size-8 shrink-0 items-center justify-center rounded-full font-bold tabular-nums',
          rank === 1 ? 'bg-primary text-white' : 'bg-muted',
        )}
      >
        {rank}
      </span>
      <Thumbnail
        url={beaches.find((beach) => beach.id === beachId)?.photoUrl}
        fallbackIcon={Umbrella}
        className="h-11 w-16 max-sm:hidden"
      />
      <Field
        name={`entries.${index}.beachId`}
        label={t('topBeaches.beachAt', { rank })}
        isLabelHidden
        className="flex-1 md:max-w-56"
        input={ChoiceInput}
        choices={beaches.map((beach) => ({ value: beach.id, label: beach.name }))}
      />
      <Field
        name={`entries.${index}.reason`}
        label={t('topBeaches.reasonAt', { rank })}
        isLabelHidden
        className="max-md:order-last max-md:w-full md:flex-1"
        input={TextInput}
        placeholder={t('topBeaches.reasonPlaceholder')}
      />
      <IconButton
        ref={setActivatorNodeRef}
        {...attributes}
        {...listeners}
        aria-roledescription={undefined}
        disabled={isReadOnly}
        icon={GripVertical}
        label={t('topBeaches.move', { rank })}
        className="-mx-1.5 cursor-grab touch-none text-secondary"
      />
    </li>
  );
}
