import { useIsMutating } from '@tanstack/react-query';
import { createContext, type ReactNode } from 'react';
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form';
import { never, type ZodType } from 'zod';

import type { ApiForm } from '../../hooks/useApiForm';
import { UPLOAD_MUTATION_KEY } from '../../hooks/useImageUpload';
import { Button, type ButtonProps } from '../ui/Button';

export const SchemaContext = createContext<ZodType>(never());
export const ReadOnlyContext = createContext(false);

interface FormProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  isReadOnly?: boolean;
  children: ReactNode;
}

export function Form<Values extends FieldValues>({
  form,
  isReadOnly = false,
  children,
}: FormProps<Values>): ReactNode {
  return (
    <FormProvider {...form.methods}>
      <SchemaContext value={form.schema}>
        <ReadOnlyContext value={isReadOnly}>
          <form noValidate onSubmit={form.submitForm} className="flex min-w-0 flex-col gap-4">
            {children}
          </form>
        </ReadOnlyContext>
      </SchemaContext>
    </FormProvider>
  );
}

export function SubmitButton({ disabled, ...buttonProps }: ButtonProps): ReactNode {
  const { isSubmitting } = useFormState();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  return (
    <Button
      type="submit"
      variant="primary"
      isPending={isSubmitting}
      disabled={disabled || isUploading}
      {...buttonProps}
    />
  );
}
