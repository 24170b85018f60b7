import { readFile, writeFile } from 'node:fs/promises';

import openapiTypescript, { astToString } from 'openapi-typescript';

import { routes } from '../src/routes';
import { runCommand } from '../src/runCommand';
import { createOpenApiDocument } from './createOpenApiDocument';

const TYPES_HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

runCommand(async () => {
  const documentText = `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`;
  const contentsByPath = {
    'openapi.json': documentText,
    '../src/lib/api/generated/schema.ts': TYPES_HEADER + astToString(await openapiTypescript(documentText)),
  };
  for (const [filePath, content] of Object.entries(contentsByPath)) {
    if (!process.argv.includes('--check')) await writeFile(filePath, content);
    else if ((await readFile(filePath, 'utf8')) !== content)
      throw new Error(`${filePath} is stale: run npm run generate:api`);
  }
});
