import { readFileSync } from 'node:fs';

/** Returns a complete webhook body. Its values are invented. */
export function readWebhookFixture(name: string) {
  return JSON.parse(readFileSync(new URL(`fixtures/webhooks/${name}.json`, import.meta.url), 'utf8'));
}
