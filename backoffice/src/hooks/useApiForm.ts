import { useMutation } from '@tanstack/react-query';
import type { BaseSyntheticEvent } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  get,
  type Path,
  type Resolver,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { getErrorResponse } from '../api/errors';
import { convertIssue, describeFieldError } from '../i18n/errorMessages';

interface SubmitContext {
  /** The user has seen a conflict, and chose to replace the other change. */
  isOverwriting: boolean;
}

interface ApiFormOptions<Values, Result> {
  /** The generated schema of the request body. */
  schema: ZodType<Values>;
  defaultValues: NoInfer<Values>;
  sendValues: (values: NoInfer<Values>, context: SubmitContext) => Promise<Result>;
  onSuccess?: (result: Result) => unknown;
}

type SubmitHandler = (event?: BaseSyntheticEvent) => Promise<unknown>;

export interface ApiForm<Values extends FieldValues> {
  methods: UseFormReturn<Values>;
  schema: ZodType<Values>;
  /** The last request's error. */
  error: Error | null;
  submitForm: SubmitHandler;
  submitOverConflict: SubmitHandler;
}

function createResolver<Values extends FieldValues>(schema: ZodType<Values>): Resolver<Values> {
  return (values) => {
    const result = schema.safeParse(values, {
      error: (issue) => describeFieldError(convertIssue(issue)),
    });
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors: FieldErrors<Values> = {};
    for (const { path, code, message } of result.error.issues) {
      if (!get(errors, path.join('.'))) {
        set(errors, path.join('.'), { type: code, message });
      }
    }
    return { values: {}, errors };
  };
}

/** A form whose values are one request's body. The server's field errors land at their fields. */
export function useApiForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  sendValues,
  onSuccess,
}: ApiFormOptions<Values, Result>): ApiForm<Values> {
  const methods = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: createResolver(schema),
  });
  const mutation = useMutation({
    mutationFn: ([values, context]: [Values, SubmitContext]) => sendValues(values, context),
    onSuccess: (result) => onSuccess?.(result),
  });

  function showFieldErrors(error: unknown): void {
    for (const fieldError of getErrorResponse(error)?.fieldErrors ?? []) {
      methods.setError(
        fieldError.field as Path<Values>,
        { message: describeFieldError(fieldError) },
        { shouldFocus: true },
      );
    }
  }

  function createSubmitHandler(context: SubmitContext): SubmitHandler {
    return methods.handleSubmit((values) =>
      mutation.mutateAsync([values, context]).catch(showFieldErrors),
    );
  }

  return {
    methods,
    schema,
    error: mutation.error,
    submitForm: createSubmitHandler({ isOverwriting: false }),
    submitOverConflict: createSubmitHandler({ isOverwriting: true }),
  };
}
