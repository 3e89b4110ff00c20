import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { listChoices } from '../../records/choices';
import type { FieldKind, FieldName } from '../../records/recordDefinition';
import { ChoiceInput } from '../form/ChoiceInput';
import { Field } from '../form/Field';
import { ImageInput } from '../form/ImageInput';
import { SwitchField } from '../form/SwitchField';
import {
  DecimalInput,
  IntegerInput,
  LongTextInput,
  MediaUrlInput,
  NamesInput,
  TextInput,
} from '../form/textInputs';
import { Skeleton } from '../ui/Skeleton';
import { BeachField } from './BeachField';
import { DateField, DateTimeField } from './DateField';
import { ForecastField } from './ForecastField';

// The editor is a third of the app's code, and only the article form needs it.
const RichTextInput = lazy(async () => ({
  default: (await import('../form/RichTextInput')).RichTextInput,
}));

export function RecordField({ name, kind }: { name: FieldName; kind: FieldKind }): ReactNode {
  const { t } = useTranslation();
  const field = { name, label: t(`fields.${name}`) };
  const wideField = { ...field, className: 'col-span-full' };

  switch (kind) {
    case 'text':
      return <Field {...field} input={TextInput} />;
    case 'date':
      return <DateField {...field} />;
    case 'time':
      return <Field {...field} input={TextInput} type="time" hint={t('form.islandTime')} />;
    case 'dateTime':
      return <DateTimeField {...field} />;
    case 'wideText':
      return <Field {...wideField} input={TextInput} />;
    case 'longText':
      return <Field {...wideField} input={LongTextInput} />;
    case 'richText':
      return (
        <Suspense
          fallback={
            <div className="col-span-full">
              <Skeleton />
            </div>
          }
        >
          <Field {...wideField} input={RichTextInput} />
        </Suspense>
      );
    case 'names':
      return <Field {...wideField} input={NamesInput} hint={t('form.namesHint')} />;
    case 'url':
      return (
        <Field
          {...wideField}
          input={TextInput}
          type="url"
          placeholder="https://"
          hint={t('form.shareUrlHint')}
        />
      );
    case 'mediaUrl':
      return <Field {...wideField} input={MediaUrlInput} />;
    case 'image':
      return <Field {...wideField} input={ImageInput} />;
    case 'integer':
      return <Field {...field} input={IntegerInput} />;
    case 'decimal':
      return <Field {...field} input={DecimalInput} />;
    case 'boolean':
      return <SwitchField {...field} />;
    case 'beach':
      return <BeachField {...field} />;
    case 'forecast':
      return <ForecastField />;
    default:
      return <Field {...field} input={ChoiceInput} choices={listChoices(kind)} />;
  }
}
