import { LOCALES } from '@save-search/contract';
import { buildTemplateDefinitions } from './templateDefinitions.ts';

for (const definition of LOCALES.flatMap(buildTemplateDefinitions)) {
  process.stdout.write(`${JSON.stringify(definition)}\n`);
}
