import { Field, Label, Switch } from '@headlessui/react';
import { type ReactNode, use } from 'react';
import { useController } from 'react-hook-form';

import { ReadOnlyContext } from './Form';

export function SwitchField({ name, label }: { name: string; label: string }): ReactNode {
  const { value, onChange } = useController({ name }).field;
  return (
    <Field disabled={use(ReadOnlyContext)} className="col-span-full flex items-center gap-3">
      <Switch
        checked={Boolean(value)}
        onChange={onChange}
        className="group h-7 w-12 shrink-0 rounded-full bg-gray-400 p-0.5 transition-colors data-[checked]:bg-primary data-[disabled]:opacity-50"
      >
        <span className="block size-6 rounded-full bg-white transition-transform group-data-[checked]:translate-x-5" />
      </Switch>
      <Label className="py-3 font-medium">{label}</Label>
    </Field>
  );
}
