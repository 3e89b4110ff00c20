import { Plus, Trash2 } from 'lucide-react';
import { type ReactNode, use } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createWeatherRecordBodyForecastMax } from '../../api/generated/requestSchemas';
import { shiftDate } from '../../domain/islandTime';
import { listChoices } from '../../records/choices';
import { ChoiceInput } from '../form/ChoiceInput';
import { Field } from '../form/Field';
import { ReadOnlyContext } from '../form/Form';
import { DecimalInput } from '../form/textInputs';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { DateField } from './DateField';

export function ForecastField(): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = use(ReadOnlyContext);
  const { getValues } = useFormContext();
  const { fields: days, append, remove } = useFieldArray({ name: 'forecast' });

  function appendNextDay(): void {
    const lastDate: string = getValues('forecast').at(-1)?.date ?? getValues('date');
    append({ date: lastDate && shiftDate(lastDate, 1), icon: '', minC: '', maxC: '' });
  }

  return (
    <fieldset className="col-span-full min-w-0 space-y-2">
      <legend className="font-medium">{t('fields.forecast')}</legend>
      {days.map(({ id }, index) => (
        <div key={id} className="flex items-start gap-1 rounded-xl border bg-background p-3">
          <div className="grid flex-1 grid-cols-2 gap-3 sm:grid-cols-6">
            <DateField
              name={`forecast.${index}.date`}
              label={t('fields.date')}
              className="col-span-2"
            />
            <Field
              name={`forecast.${index}.icon`}
              label={t('fields.icon')}
              input={ChoiceInput}
              choices={listChoices('weatherIcon')}
              className="col-span-2"
            />
            <Field name={`forecast.${index}.minC`} label={t('fields.minC')} input={DecimalInput} />
            <Field name={`forecast.${index}.maxC`} label={t('fields.maxC')} input={DecimalInput} />
          </div>
          {!isReadOnly && (
            <IconButton
              icon={Trash2}
              label={t('form.removeDay')}
              className="mt-[26px] text-secondary"
              onClick={() => remove(index)}
            />
          )}
        </div>
      ))}
      {!isReadOnly && days.length < createWeatherRecordBodyForecastMax && (
        <Button icon={Plus} onClick={appendNextDay}>
          {t('form.addDay')}
        </Button>
      )}
    </fieldset>
  );
}
