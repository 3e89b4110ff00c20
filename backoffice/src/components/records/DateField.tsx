import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { iso } from 'zod';

import { formatDate, formatDateTime } from '../../i18n/format';
import { DateTimeInput } from '../form/DateTimeInput';
import { Field } from '../form/Field';
import { TextInput } from '../form/textInputs';

interface DateFieldProps {
  name: string;
  label: string;
  className?: string;
}

// A browser orders day and month by its own language, so both hints repeat the date in words.

export function DateField(props: DateFieldProps): ReactNode {
  const date = iso.date().safeParse(useWatch({ name: props.name })).data;
  return <Field {...props} input={TextInput} type="date" hint={date && formatDate(date)} />;
}

export function DateTimeField(props: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const instant = iso.datetime().safeParse(useWatch({ name: props.name })).data;
  const hint = instant
    ? t('form.inIslandTime', { time: formatDateTime(instant) })
    : t('form.islandTime');
  return <Field {...props} input={DateTimeInput} hint={hint} />;
}
