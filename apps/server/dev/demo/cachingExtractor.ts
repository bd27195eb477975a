import { readFile, writeFile } from 'node:fs/promises';
import type { ContentExtractor } from '../../src/adapters/extraction/contentExtractor.ts';
import { decodeRecording } from './demoTranscriber.ts';
import { getCachedResult } from './resultCache.ts';

/** Caches the methods of `extractor` that the demo library uses, so that later seeds start no thread and no ffmpeg. */
export function createCachingExtractor(extractor: ContentExtractor): ContentExtractor {
  return {
    ...extractor,
    readHtml: (source) =>
      getCachedResult(['readHtml', source.html, source.url, source.includesArchive], () => extractor.readHtml(source)),
    readPdf: async (path) => getCachedResult(['readPdf', await readFile(path)], () => extractor.readPdf(path)),
    renderPdfPage: async (page) =>
      getCachedResult(['renderPdfPage', await readFile(page.path), page.pageNumber, page.size], () =>
        extractor.renderPdfPage(page),
      ),
    resizeImage: (image, maxWidth) =>
      getCachedResult(['resizeImage', image, maxWidth], () => extractor.resizeImage(image, maxWidth)),
    measureAudio: async (path) =>
      getCachedResult(['measureAudio', await readFile(path)], () => extractor.measureAudio(path)),
    async *decodeAudio(path) {
      yield await decodeRecording(path);
    },
    async encodeAac(inputPath, outputPath) {
      const aac = await getCachedResult(['encodeAac', await readFile(inputPath)], async () => {
        await extractor.encodeAac(inputPath, outputPath);
        return readFile(outputPath);
      });
      await writeFile(outputPath, aac);
    },
  };
}
