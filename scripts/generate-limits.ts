// Extracts the input limits of the OpenAPI file, so that forms and the server share one definition.
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';

interface Schema {
  $ref?: string;
  properties?: Record<string, Schema>;
}

const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems'];

const schemas: Record<string, Schema> = parse(readFileSync('server/api/openapi.yaml', 'utf8'))
  .components.schemas;

function pickLimits(property: Schema) {
  const schema = schemas[property.$ref?.split('/').at(-1) ?? ''] ?? property;
  return Object.fromEntries(Object.entries(schema).filter(([key]) => LIMIT_KEYWORDS.includes(key)));
}

function mapNonEmpty(source: Record<string, Schema>, convert: (schema: Schema) => object) {
  return Object.fromEntries(
    Object.entries(source)
      .map(([name, schema]) => [name, convert(schema)] as const)
      .filter(([, value]) => Object.keys(value).length > 0),
  );
}

const inputSchemas = Object.fromEntries(
  Object.entries(schemas).filter(([name]) => name.endsWith('Input')),
);
const limits = mapNonEmpty(inputSchemas, schema =>
  mapNonEmpty(schema.properties ?? {}, pickLimits),
);

writeFileSync(
  'apps/shared/src/api/limits.gen.ts',
  '// Generated from server/api/openapi.yaml by "npm run generate". Do not edit.\n' +
    `export const inputLimits = ${JSON.stringify(limits, null, 2)} as const;\n`,
);
