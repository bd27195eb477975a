import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** A path in the package resolves from both this module and the server's bundle. */
const SCRIPT_PATH = '@save-search/server/src/features/desktop/pages/browser/main.js';

export const pageScript = readFileSync(createRequire(import.meta.url).resolve(SCRIPT_PATH), 'utf8');
