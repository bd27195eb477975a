import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';

export async function readZipEntries(content: Buffer) {
  const zip = await fromBufferPromise(content);
  const entries: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry()) {
    entries[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  }
  return entries;
}
