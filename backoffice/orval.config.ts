import { defineConfig } from 'orval';

const input = { target: '../server/openapi.json', filters: { tags: ['admin'] } };

export default defineConfig({
  client: {
    input,
    output: {
      target: 'src/api/generated/client.ts',
      client: 'axios-functions',
      override: { mutator: { path: 'src/api/sendRequest.ts', name: 'sendRequest' } },
    },
  },
  requestSchemas: {
    input,
    output: {
      target: 'src/api/generated/requestSchemas.ts',
      client: 'zod',
      override: {
        zod: {
          generate: { body: true, header: false, param: false, query: false, response: false },
        },
      },
    },
  },
});
