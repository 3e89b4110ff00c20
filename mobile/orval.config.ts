import { defineConfig } from 'orval';

import { readAppApiDocument } from './scripts/readAppApiDocument';

export default defineConfig({
  app: {
    input: { target: readAppApiDocument() },
    output: {
      target: 'src/api/generated/client.ts',
      schemas: 'src/api/generated/models',
      client: 'axios-functions',
      clean: ['!validators/**'],
      override: { mutator: { path: 'src/api/apiClient.ts', name: 'sendRequest' } },
    },
  },
});
