import { stemmer as stemArabic } from '@orama/stemmers/arabic';
import { stemmer as stemDutch } from '@orama/stemmers/dutch';
import { stemmer as stemFrench } from '@orama/stemmers/french';
import { stemmer as stemGerman } from '@orama/stemmers/german';
import { stemmer as stemHindi } from '@orama/stemmers/indian';
import { stemmer as stemIndonesian } from '@orama/stemmers/indonesian';
import { stemmer as stemItalian } from '@orama/stemmers/italian';
import { stemmer as stemPortuguese } from '@orama/stemmers/portuguese';
import { stemmer as stemSpanish } from '@orama/stemmers/spanish';
import type { Locale } from '@save-search/contract';
import { stem as stemEnglish } from 'porter2';

interface Morphology {
  stemWord: (word: string) => string;
  /** Affixes that the language puts before a stem. */
  prefixes?: string[];
}

/** Fewer letters start too much of a vocabulary to list it. */
export const MIN_ROOT_LENGTH = 3;
/** The vowel that differs between "city" and "cities", or "bake" and "baking". */
const FINAL_VOWEL = /(?<=.{3})[aeiouy]$/;

const ARABIC_ARTICLES = ['ال', 'وال', 'بال', 'فال', 'كال', 'لل'];
const ARABIC_ARTICLE = new RegExp(`^(?:${ARABIC_ARTICLES.join('|')})(?=.{${MIN_ROOT_LENGTH}})`);

const MORPHOLOGIES: Record<Locale, Morphology> = {
  en: { stemWord: stemEnglish },
  es: { stemWord: stemSpanish },
  pt: { stemWord: stemPortuguese },
  fr: { stemWord: stemFrench },
  de: { stemWord: stemGerman },
  it: { stemWord: stemItalian },
  nl: { stemWord: stemDutch },
  id: { stemWord: stemIndonesian, prefixes: ['me', 'mem', 'men', 'meng', 'ber', 'di', 'ter', 'pem', 'pen', 'per'] },
  hi: { stemWord: stemHindi },
  ar: { stemWord: (word) => stemArabic(word.replace(ARABIC_ARTICLE, '')), prefixes: ARABIC_ARTICLES },
};

export interface WordForms {
  /** Every other form of the word starts with one of these. */
  roots: string[];
  isForm(candidate: string): boolean;
}

function describeFormsInLanguage(word: string, { stemWord, prefixes = [] }: Morphology): WordForms {
  const stem = stemWord(word);
  const root = stem.replace(FINAL_VOWEL, '');
  const roots = root.length < MIN_ROOT_LENGTH ? [] : ['', ...prefixes].map((prefix) => prefix + root);
  return {
    roots,
    isForm: (candidate) => roots.some((start) => candidate.startsWith(start)) && stemWord(candidate) === stem,
  };
}

/** Describes the forms of a normalized `word` in English and in the language of `locale`. */
export function describeWordForms(word: string, locale: Locale): WordForms {
  const languages = [...new Set<Locale>([locale, 'en'])].map((code) =>
    describeFormsInLanguage(word, MORPHOLOGIES[code]),
  );
  return {
    roots: languages.flatMap((forms) => forms.roots),
    isForm: (candidate) => candidate === word || languages.some((forms) => forms.isForm(candidate)),
  };
}
