import { isSameMinute } from 'date-fns';
import { type ReactNode, type SyntheticEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToWallTime, findInstants, INCOMPLETE_WALL_TIME } from '../../domain/islandTime';
import type { InputProps } from './Field';

const OCCURRENCE_LABEL_KEYS = ['form.firstOccurrence', 'form.secondOccurrence'] as const;

/** Edits an instant in island time. A time that is no instant goes to the form as invalid text. */
export function DateTimeInput({ value, onChange, attributes }: InputProps): ReactNode {
  const { t } = useTranslation();
  const [wallTime, setWallTime] = useState(() => value && convertToWallTime(value));
  const instants = findInstants(wallTime);

  function readInput({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    setWallTime(input.value);
    onChange(
      input.validity.badInput
        ? INCOMPLETE_WALL_TIME
        : (findInstants(input.value)[0] ?? input.value),
    );
  }

  return (
    <>
      {/* A half-typed time has an empty value, and raises no change event. */}
      <input
        {...attributes}
        type="datetime-local"
        max="9999-12-31T23:59"
        className="input"
        value={wallTime}
        onChange={readInput}
        onKeyUp={wallTime ? undefined : readInput}
      />
      {instants.length > 1 && (
        <fieldset
          disabled={attributes.disabled}
          className="rounded-xl bg-warning-fill px-4 pb-1 pt-3 text-warning"
        >
          <legend className="contents">{t('form.repeatedTime')}</legend>
          {instants.map((instant, index) => (
            <label key={instant} className="flex min-h-11 items-center gap-2 font-medium">
              <input
                type="radio"
                name={attributes.id}
                className="size-4 accent-primary"
                checked={isSameMinute(value, instant)}
                onChange={() => onChange(instant)}
              />
              {t(OCCURRENCE_LABEL_KEYS[index])}
            </label>
          ))}
        </fieldset>
      )}
    </>
  );
}
