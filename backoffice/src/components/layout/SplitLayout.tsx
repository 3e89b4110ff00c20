import { clsx } from 'clsx';
import type { ReactNode } from 'react';

interface SplitLayoutProps {
  aside: ReactNode;
  /** Applies where the two columns are stacked. */
  isAsideFirst?: boolean;
  children: ReactNode;
}

export function SplitLayout({ aside, isAsideFirst, children }: SplitLayoutProps): ReactNode {
  return (
    <div className="grid grid-cols-1 items-start gap-5 xl:grid-cols-[minmax(0,1fr)_20rem]">
      <div className="flex flex-col gap-5">{children}</div>
      <div className={clsx('flex flex-col gap-5', isAsideFirst && 'max-xl:order-first')}>
        {aside}
      </div>
    </div>
  );
}
