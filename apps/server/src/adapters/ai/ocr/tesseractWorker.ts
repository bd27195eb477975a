import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Locale } from '@save-search/contract';
import type { Worker } from 'tesseract.js';

/** The order matters: `hin+eng` drops or misreads the digit 1. */
const LANGUAGES_BY_LOCALE: Record<Locale, string[]> = {
  en: ['eng'],
  es: ['eng', 'spa'],
  pt: ['eng', 'por'],
  fr: ['eng', 'fra'],
  de: ['eng', 'deu'],
  it: ['eng', 'ita'],
  nl: ['eng', 'nld'],
  id: ['eng', 'ind'],
  hi: ['eng', 'hin'],
  ar: ['ara', 'eng'],
};

/** Starts a Tesseract thread that reads English and the language of `locale`. */
export async function startTesseractWorker(locale: Locale): Promise<Worker> {
  const { default: tesseract } = await import('tesseract.js');
  const { resolve: resolveModule } = createRequire(import.meta.url);
  const languages = LANGUAGES_BY_LOCALE[locale];

  // tesseract.js reads all languages from one directory, and each comes in its own package.
  const languageDirectory = await mkdtemp(join(tmpdir(), 'tessdata-'));
  try {
    for (const language of languages) {
      const fileName = `${language}.traineddata.gz`;
      const sourcePath = resolveModule(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`);
      await copyFile(sourcePath, join(languageDirectory, fileName));
    }
    return await tesseract.createWorker(languages, tesseract.OEM.LSTM_ONLY, {
      langPath: languageDirectory,
      cacheMethod: 'none',
      // A failed job rejects its promise. Without a handler it also throws an uncaught exception.
      errorHandler: () => undefined,
    });
  } finally {
    await rm(languageDirectory, { recursive: true });
  }
}
