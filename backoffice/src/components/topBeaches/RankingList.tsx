import {
  type Announcements,
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  type UniqueIdentifier,
  useSensor,
  useSensors,
} from '@dnd-kit/core';
import {
  SortableContext,
  sortableKeyboardCoordinates,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Beach, TopBeachesPublication } from '../../api/generated/client';
import { RankingRow } from './RankingRow';

export function RankingList({ beaches }: { beaches: Beach[] }): ReactNode {
  const { t } = useTranslation();
  const { fields: rows, move } = useFieldArray<TopBeachesPublication>({ name: 'entries' });
  const sensors = useSensors(
    useSensor(PointerSensor),
    useSensor(KeyboardSensor, {
      coordinateGetter: sortableKeyboardCoordinates,
      scrollBehavior: 'instant',
    }),
  );
  const findIndex = (id: UniqueIdentifier): number => rows.findIndex((row) => row.id === id);

  const announcements: Announcements = {
    onDragStart: ({ active }) => t('topBeaches.dragOver', { rank: findIndex(active.id) + 1 }),
    onDragOver: ({ active, over }) =>
      t('topBeaches.dragOver', { rank: findIndex((over ?? active).id) + 1 }),
    onDragEnd: ({ active, over }) =>
      t('topBeaches.dragEnd', { rank: findIndex((over ?? active).id) + 1 }),
    onDragCancel: () => t('topBeaches.dragCancel'),
  };

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{
        announcements,
        screenReaderInstructions: { draggable: t('topBeaches.keyboardHint') },
      }}
      onDragEnd={({ active, over }) => over && move(findIndex(active.id), findIndex(over.id))}
    >
      <SortableContext items={rows} strategy={verticalListSortingStrategy}>
        <ol className="divide-y">
          {rows.map(({ id }, index) => (
            <RankingRow key={id} id={id} index={index} beaches={beaches} />
          ))}
        </ol>
      </SortableContext>
    </DndContext>
  );
}
