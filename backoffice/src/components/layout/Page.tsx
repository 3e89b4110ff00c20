import { ArrowLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { AccountMenu } from './AccountMenu';
import { NavigationDrawer } from './NavigationDrawer';

interface PageProps {
  title: string;
  parent?: { title: string; path: string };
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, parent, description, actions, children }: PageProps): ReactNode {
  return (
    <>
      <title>{`${title} · Fanari`}</title>
      <header className="sticky top-0 z-20 border-b bg-white">
        <div className="mx-auto flex h-16 max-w-7xl items-center gap-1 px-4 sm:gap-2 lg:h-[72px] lg:px-8">
          <NavigationDrawer />
          {parent && (
            <>
              <Link
                to={parent.path}
                className="-ml-1 max-w-[25%] shrink-0 truncate p-3 text-secondary hover:text-primary sm:pl-1 sm:pr-0 sm:text-base"
              >
                <ArrowLeft className="size-5 sm:hidden" />
                <span className="max-sm:sr-only">{parent.title}</span>
              </Link>
              <ChevronRight className="size-4 shrink-0 text-secondary max-sm:hidden" />
            </>
          )}
          <h1 className="wrap-anywhere -ml-1 line-clamp-2 pl-1 text-base font-bold leading-tight sm:text-xl">
            {title}
          </h1>
          <AccountMenu />
        </div>
      </header>
      <main className="mx-auto flex max-w-7xl flex-col gap-5 p-4 lg:px-8 lg:py-6">
        {(description || actions) && (
          <div className="flex flex-wrap items-center gap-x-6 gap-y-3">
            <p className="grow basis-72 font-light text-secondary">{description}</p>
            {actions && (
              <div className="flex flex-wrap gap-2 max-sm:w-full max-sm:*:grow">{actions}</div>
            )}
          </div>
        )}
        {children}
      </main>
    </>
  );
}
