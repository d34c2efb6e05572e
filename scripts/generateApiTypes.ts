/** Writes src/services/generated/ from server/openapi.json. */
import { readFile, writeFile } from 'node:fs/promises';

import generateTypes, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

const OUTPUT_DIRECTORY = 'src/services/generated';
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function writeModule(fileName: string, source: string): Promise<void> {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const options = await resolveConfig(filepath);
  await writeFile(filepath, await format(HEADER + source, { ...options, filepath }));
}

async function generateModules(): Promise<void> {
  const specification = JSON.parse(await readFile('server/openapi.json', 'utf8'));
  const typeNodes = await generateTypes(specification, {
    defaultNonNullable: false,
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });

  await writeModule('schema.ts', astToString(typeNodes));
  await writeModule(
    'constants.ts',
    `export const LIMITS = ${JSON.stringify(specification['x-limits'])} as const;

     export const CATEGORIES = ${JSON.stringify(specification.components.schemas.Category.enum)} as const;`,
  );
}

void generateModules();
