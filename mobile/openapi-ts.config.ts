import { defineConfig } from '@hey-api/openapi-ts';

import { getEnumFallback, readAppApiDocument } from './scripts/readAppApiDocument';

// Orval generates validators only for zod, which is three times the size of valibot in the bundle.
export default defineConfig({
  input: readAppApiDocument(),
  output: { path: 'src/api/generated/validators', entryFile: false },
  plugins: [
    {
      name: 'valibot',
      requests: false,
      definitions: { name: '{{name}}Schema' },
      responses: { name: '{{name}}Response' },
      '~resolvers': {
        enum(context) {
          const { $, nodes, schema, symbols } = context;
          const fallback = getEnumFallback(schema.items?.map((item) => item.const) ?? []);
          return $(symbols.v).attr('fallback').call(nodes.base(context), $.literal(fallback));
        },
      },
    },
  ],
});
