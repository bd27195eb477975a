import { createOcrEngine } from './ocrEngine.ts';

const request = {
  image: { pixels: new Uint8Array(1_000_000), width: 1000, height: 1000 },
  locale: 'en',
  segmentationMode: 'SPARSE_TEXT',
} as const;

let engine;
afterEach(() => engine.close());

it('rejects a request that exceeds the timeout', async () => {
  engine = createOcrEngine(1);

  await expect(engine.recognizeLines(request)).rejects.toThrow('timeoutMs 1 elapsed');
});

it('rejects a request after it is closed', async () => {
  engine = createOcrEngine(60_000);

  await engine.close();

  await expect(engine.recognizeLines(request)).rejects.toThrow('closed');
});
