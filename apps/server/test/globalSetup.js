import { tsImport } from 'tsx/esm/api';

export default async function setUpTemplateDatabase() {
  // Jest transforms ES modules only inside a test file.
  const { createTemplateDatabase } = await tsImport('./templateDatabase.ts', import.meta.url);
  globalThis.dropTemplateDatabase = await createTemplateDatabase();
}
