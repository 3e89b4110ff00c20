import { record, string } from 'zod';

import type { SourceDefinition } from '../api/generated/client';
import { createSourceBody } from '../api/generated/requestSchemas';

export const BLANK_OPTIONS = { breaking_tag: '', category: '', mount: '' };

function omitBlankOptions(
  options: Record<string, string | undefined>,
): SourceDefinition['options'] {
  return Object.fromEntries(
    Object.entries(options).flatMap(([name, value]) => (value ? [[name, value]] : [])),
  );
}

/** The server refuses a blank option, so one that was left blank is not sent. */
export const sourceFormSchema = createSourceBody.extend({
  options: record(string(), string().optional()).transform(omitBlankOptions),
});
