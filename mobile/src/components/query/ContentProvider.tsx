import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ContentClientContext, type ContentClient } from '../../services/content/ContentClient';

interface ContentProviderProps {
  client: ContentClient;
  children: ReactNode;
}

export function ContentProvider({ client, children }: ContentProviderProps): ReactElement {
  return (
    <ContentClientContext value={client}>
      <QueryClientProvider client={client.queryClient}>{children}</QueryClientProvider>
    </ContentClientContext>
  );
}
