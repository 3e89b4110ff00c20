import { clsx } from 'clsx';
import type { ReactNode } from 'react';

interface CardProps {
  title?: string;
  action?: ReactNode;
  /** Lets a table or list reach the card's edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Card({ title, action, isFlush, children }: CardProps): ReactNode {
  return (
    <section className="min-w-0 overflow-clip rounded-xl border bg-white">
      {title && (
        <div className="flex min-h-14 flex-wrap items-center justify-between gap-x-4 border-b px-4 py-2 sm:px-5">
          <h2 className="py-1 text-base font-semibold">{title}</h2>
          {action}
        </div>
      )}
      <div className={clsx(!isFlush && 'flex flex-col gap-4 p-4 sm:p-5')}>{children}</div>
    </section>
  );
}
