import type { ReactNode } from 'react';
import { get, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SourceDefinition, SourceFormatUsage, SourceStatus } from '../../api/generated/client';
import { listChoices } from '../../records/choices';
import { RECORD_TYPES } from '../../records/definitions';
import { ChoiceInput } from '../form/ChoiceInput';
import { Field } from '../form/Field';
import { ReadOnlyContext } from '../form/Form';
import { IntegerInput, TextInput } from '../form/textInputs';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

interface SourceFieldsProps {
  formats: SourceFormatUsage[];
  editedSource?: SourceStatus;
}

export function SourceFields({ formats, editedSource }: SourceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SourceDefinition>();
  const { errors } = useFormState({ control });
  const optionsErrorMessage: string | undefined = get(errors, 'options.message');
  const [recordType, format] = useWatch({ control, name: ['recordType', 'format'] });
  const optionNames = formats.find((usage) => usage.format === format)?.optionNames ?? [];
  const typeChoices = RECORD_TYPES.map((type) => ({
    value: type,
    label: t(`recordTypes.${type}.title`),
  }));
  const formatChoices = formats
    .filter((usage) => usage.recordTypes.includes(recordType))
    .map((usage) => ({ value: usage.format, label: t(`sources.formats.${usage.format}.name`) }));

  function clearOptions(): void {
    optionNames.forEach((name) => setValue(`options.${name}`, ''));
  }

  /** `records` is the only format that every type has. */
  function resetFormat(): void {
    clearOptions();
    setValue('format', 'records');
  }

  return (
    <Card>
      <div className="grid grid-cols-1 gap-5 sm:grid-cols-2">
        <ReadOnlyContext value={Boolean(editedSource)}>
          <Field
            name="recordType"
            label={t('sources.recordType')}
            input={ChoiceInput}
            choices={typeChoices}
            onChanged={resetFormat}
          />
        </ReadOnlyContext>
        <Field
          name="format"
          label={t('sources.format')}
          input={ChoiceInput}
          choices={formatChoices}
          onChanged={clearOptions}
        />
        <Field
          name="url"
          label={t('sources.url')}
          input={TextInput}
          type="url"
          autoComplete="off"
          className="col-span-full"
          placeholder={editedSource?.displayUrl ?? 'https://'}
          hint={t(editedSource ? 'sources.keepUrlHint' : `sources.formats.${format}.urlHint`)}
        />
        <Field
          name="intervalSeconds"
          label={t('sources.interval')}
          hint={t('sources.intervalHint')}
          input={IntegerInput}
        />
        {optionNames.includes('breaking_tag') && (
          <Field
            name="options.breaking_tag"
            label={t('sources.breakingTag')}
            hint={t('sources.breakingTagHint')}
            input={TextInput}
          />
        )}
        {optionNames.includes('category') && (
          <Field
            name="options.category"
            label={t('fields.category')}
            hint={t('sources.categoryHint')}
            input={ChoiceInput}
            choices={listChoices('eventCategory')}
          />
        )}
        {optionNames.includes('mount') && (
          <Field
            name="options.mount"
            label={t('sources.mount')}
            hint={t('sources.mountHint')}
            input={TextInput}
          />
        )}
      </div>
      {optionsErrorMessage && <Notice tone="danger">{optionsErrorMessage}</Notice>}
    </Card>
  );
}
