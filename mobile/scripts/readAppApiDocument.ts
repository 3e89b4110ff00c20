import { readFileSync } from 'node:fs';

const DOCUMENT_PATH = '../server/openapi.json';
const EXCLUDED_TAGS = ['admin', 'health'];
const LIMIT_KEYWORD = /^(min|max)(imum|Length|Items)$|^exclusiveM(in|ax)imum$/;
const SCHEMA_REFERENCE = /(?<="#\/components\/schemas\/)[^"]+/g;

type PathItem = Record<string, { tags?: string[] }>;
type Schemas = Record<string, { enum?: string[] }>;
type ApiDocument = { paths: Record<string, PathItem>; components: { schemas: Schemas } };

/** The value that replaces one which a newer server has added to the enum. */
export function getEnumFallback(values: unknown[]): string {
  return values.includes('other') ? 'other' : 'unknown';
}

/** An installed app must keep working after the server raises one of its limits. */
function omitLimit(keyword: string, value: unknown): unknown {
  return typeof value === 'number' && LIMIT_KEYWORD.test(keyword) ? undefined : value;
}

function isAppPath(pathItem: PathItem): boolean {
  const tags = Object.values(pathItem).flatMap((operation) => operation.tags ?? []);
  return !tags.some((tag) => EXCLUDED_TAGS.includes(tag));
}

function findReferences(node: unknown): string[] {
  return JSON.stringify(node).match(SCHEMA_REFERENCE) ?? [];
}

function selectReferencedSchemas(root: unknown, schemas: Schemas): Schemas {
  const names = new Set(findReferences(root));
  for (const name of names) {
    findReferences(schemas[name]).forEach((reference) => names.add(reference));
  }
  return Object.fromEntries(Object.entries(schemas).filter(([name]) => names.has(name)));
}

/** Returns the part of the server's OpenAPI document that the app's code is generated from. */
export function readAppApiDocument(): ApiDocument {
  const document = JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8'), omitLimit) as ApiDocument;
  const paths = Object.fromEntries(
    Object.entries(document.paths).filter(([, pathItem]) => isAppPath(pathItem)),
  );
  const schemas = selectReferencedSchemas(paths, document.components.schemas);
  for (const schema of Object.values(schemas)) {
    schema.enum &&= [...new Set([...schema.enum, getEnumFallback(schema.enum)])];
  }
  return { ...document, paths, components: { schemas } };
}
