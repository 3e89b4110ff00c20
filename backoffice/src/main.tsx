import '@fontsource-variable/geologica/index.css';
import './configureZod';
import './i18n/i18n';
import './styles.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Toaster } from 'react-hot-toast';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './api/queryClient';
import { router } from './router';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
      <Toaster
        toastOptions={{
          className: '!bg-sidebar !text-white',
          success: { duration: 4000 },
          error: { duration: 8000 },
        }}
      />
    </QueryClientProvider>
  </StrictMode>,
);
