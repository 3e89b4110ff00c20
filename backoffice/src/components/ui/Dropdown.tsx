import { clsx } from 'clsx';
import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

import type { Choice } from '../../records/choices';

type DropdownProps = Omit<ComponentProps<'select'>, 'value' | 'onChange'> & {
  choices: Choice[];
  value: Choice['value'];
  placeholder?: string;
  onChange: (value: Choice['value']) => void;
};

/** A stored value that is not among `choices` is listed too, so that saving keeps it. */
export function Dropdown({
  choices,
  value,
  placeholder,
  onChange,
  className,
  ...selectProps
}: DropdownProps): ReactNode {
  const isListed = choices.some((choice) => choice.value === value);
  const options = isListed ? choices : [{ value, label: value || placeholder }, ...choices];
  return (
    <div className="relative min-w-0">
      <select
        {...selectProps}
        className={clsx('input appearance-none truncate pr-9', className)}
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex].value)}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute right-3 top-3.5 size-4 opacity-60" />
    </div>
  );
}
