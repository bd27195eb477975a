/** Reads all of `stream`, or throws the result of `createError` as soon as it exceeds `maxBytes`. */
export async function readLimitedStream(
  stream: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  maxBytes: number,
  createError: (sizeBytes: number) => Error,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of stream) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxBytes) {
      throw createError(sizeBytes);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
