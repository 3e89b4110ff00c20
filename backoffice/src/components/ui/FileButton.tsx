import { type ChangeEvent, type ReactNode, useRef } from 'react';

import { Button, type ButtonProps } from './Button';

type FileButtonProps = ButtonProps & { accept: string; onFile: (file: File) => void };

export function FileButton({ accept, onFile, ...buttonProps }: FileButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    // Otherwise choosing the same file again, after correcting it, raises no event.
    target.value = '';
    if (file) {
      onFile(file);
    }
  }

  return (
    <>
      <Button {...buttonProps} onClick={() => inputRef.current?.click()} />
      <input ref={inputRef} type="file" accept={accept} hidden onChange={handleChange} />
    </>
  );
}
