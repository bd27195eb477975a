import type { Services } from '../../services.ts';
import { EXPORTED_ITEM_FIELDS, readItemPages } from './exportedItems.ts';

/** Increases when a field is removed or changes its meaning. */
const FORMAT_VERSION = 1;

/** Writes `fields` of each row as one line of a JSON array. */
async function* generateArray<Row>(
  pages: AsyncIterable<Row[]>,
  fields: readonly (keyof Row & string)[],
): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const rows of pages) {
    yield separator + rows.map((row) => JSON.stringify(row, [...fields])).join(',\n');
    separator = ',\n';
  }
  yield '\n]';
}

export async function* generateJson({ database, clock }: Services, ownerId: string): AsyncGenerator<string> {
  yield `{"formatVersion":${FORMAT_VERSION},"exportedAt":${JSON.stringify(clock.getNow())},"items":`;
  yield* generateArray(readItemPages(database, ownerId), EXPORTED_ITEM_FIELDS);
  yield '}\n';
}
