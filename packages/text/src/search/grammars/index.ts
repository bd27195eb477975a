import type { Locale } from '@save-search/contract';
import { ar } from './ar.ts';
import { de } from './de.ts';
import { en } from './en.ts';
import { es } from './es.ts';
import { fr } from './fr.ts';
import { hi } from './hi.ts';
import { id } from './id.ts';
import { it } from './it.ts';
import { nl } from './nl.ts';
import { pt } from './pt.ts';
import type { QueryGrammar } from './queryGrammar.ts';

export const QUERY_GRAMMARS: Record<Locale, QueryGrammar> = { en, es, pt, fr, de, it, nl, id, hi, ar };
