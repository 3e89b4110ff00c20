import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

type IconButtonProps = ComponentProps<'button'> & { icon: LucideIcon; label: string };

export function IconButton({
  icon: Icon,
  label,
  className,
  ...buttonProps
}: IconButtonProps): ReactNode {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        'inline-flex size-11 shrink-0 items-center justify-center rounded-lg hover:bg-gray-500/15 active:bg-gray-500/25 disabled:pointer-events-none disabled:opacity-30',
        className,
      )}
      {...buttonProps}
    >
      <Icon className="size-[18px]" />
    </button>
  );
}
