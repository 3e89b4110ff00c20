import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import type { BeachRankDraft } from '../../api/generated/client';
import { useBeachCatalogue } from '../../hooks/useBeachCatalogue';
import { ChoiceInput } from '../form/ChoiceInput';
import { Field } from '../form/Field';
import { QueryState } from '../ui/QueryState';

const COPIED_FIELD_NAMES = ['name', 'area', 'description', 'photoUrl', 'lat', 'lon'] as const;

/** A rank stores its own copy of the beach's details, which choosing a beach fills in. */
export function BeachField({ name, label }: { name: string; label: string }): ReactNode {
  const { getValues, setValue } = useFormContext<BeachRankDraft>();
  const query = useBeachCatalogue();

  function copyBeachDetails(): void {
    const beach = query.data?.find(({ id }) => id === getValues('beachId'));
    if (beach) {
      COPIED_FIELD_NAMES.forEach((fieldName) =>
        setValue(fieldName, beach[fieldName], { shouldDirty: true }),
      );
    }
  }

  return (
    <div className="col-span-full">
      <QueryState query={query} isCompact>
        {(beaches) => (
          <Field
            name={name}
            label={label}
            input={ChoiceInput}
            choices={beaches.map((beach) => ({ value: beach.id, label: beach.name }))}
            onChanged={copyBeachDetails}
          />
        )}
      </QueryState>
    </div>
  );
}
