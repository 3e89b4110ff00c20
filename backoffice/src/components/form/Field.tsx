import { clsx } from 'clsx';
import { type ComponentType, type ReactNode, use, useId } from 'react';
import { type RefCallBack, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getEmptyValue, isOptionalField } from '../../domain/fieldSchema';
import type { Choice } from '../../records/choices';
import { ReadOnlyContext, SchemaContext } from './Form';

interface InputOptions {
  type?: string;
  autoComplete?: string;
  placeholder?: string;
}

/** What `Field` passes to its input. `value` has the API's shape, and '' stands for blank. */
export interface InputProps<Value = string> {
  name: string;
  label: string;
  value: Value | '';
  onChange: (value: unknown) => void;
  choices?: Choice[];
  /** For the element that takes the focus. */
  attributes: InputOptions & {
    id: string;
    ref: RefCallBack;
    disabled: boolean;
    'aria-invalid': boolean;
    'aria-describedby'?: string;
  };
}

interface FieldProps<Value> extends InputOptions {
  name: string;
  label: string;
  input: ComponentType<InputProps<Value>>;
  hint?: string;
  choices?: Choice[];
  isLabelHidden?: boolean;
  className?: string;
  onChanged?: () => void;
}

export function Field<Value>({
  name,
  label,
  input: Input,
  hint,
  choices,
  isLabelHidden,
  className,
  onChanged,
  ...inputOptions
}: FieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  const schema = use(SchemaContext);
  const disabled = use(ReadOnlyContext);
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController({ name });
  const description = error?.message ?? hint;
  const descriptionId = description ? `${id}-description` : undefined;

  function changeValue(newValue: unknown): void {
    onChange(newValue === '' ? getEmptyValue(schema, name) : newValue);
    onChanged?.();
  }

  return (
    <div className={clsx('flex min-w-0 flex-col gap-1.5', className)}>
      <div
        className={clsx('flex items-baseline justify-between gap-2', isLabelHidden && 'sr-only')}
      >
        <label htmlFor={id} className="font-medium">
          {label}
        </label>
        {!disabled && isOptionalField(schema, name) && (
          <span className="text-xs font-light text-secondary">{t('form.optional')}</span>
        )}
      </div>
      <Input
        name={name}
        label={label}
        value={value ?? ''}
        onChange={changeValue}
        choices={choices}
        attributes={{
          ...inputOptions,
          id,
          ref,
          disabled,
          'aria-invalid': Boolean(error),
          'aria-describedby': descriptionId,
        }}
      />
      {description && (
        <p
          id={descriptionId}
          className={clsx('text-[13px]', error ? 'text-danger' : 'font-light text-secondary')}
        >
          {description}
        </p>
      )}
    </div>
  );
}
