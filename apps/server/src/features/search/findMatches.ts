import type { ItemFilters } from '@save-search/contract';
import {
  findRarestTerm,
  hasFilters,
  listScoreRules,
  type ScoreRule,
  type SearchPlan,
  type SearchTerm,
} from '@save-search/text';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { formatRuleQuery, formatTermQuery } from '../indexing/lexemes.ts';
import { buildFilterCondition } from '../items/itemQueries.ts';
import { resolveTerms } from './resolveTerms.ts';

export interface Match {
  itemId: string;
  score: number;
}

interface MatchRow extends Match {
  /** The number of matches before the limit. */
  total: number;
}

interface Ranking {
  plan: SearchPlan;
  terms: SearchTerm[];
  /** Best first. */
  matches: Match[];
  total: number;
}

interface Scoring {
  terms: SearchTerm[];
  rules: ScoreRule[];
}

interface MatchScope {
  ownerId: string;
  maxMatchCount: number;
}

function listFilteredItems(
  transaction: Transaction,
  filters: ItemFilters,
  { ownerId, maxMatchCount }: MatchScope,
): Promise<MatchRow[]> {
  return transaction
    .selectFrom('items')
    .select(['id as itemId', sql.lit(1).as('score'), sql<number>`(count(*) OVER ())::integer`.as('total')])
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null)
    .where(buildFilterCondition(filters))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(maxMatchCount)
    .execute();
}

/** If every term is required, each query also requires the rarest one, so the index skips most rows of the others. */
function formatQueries(ownerId: string, plan: SearchPlan, { terms, rules }: Scoring): string[] {
  const queries = rules.map((rule) => formatRuleQuery(ownerId, rule));
  const requiredTerm = terms.length > 1 && terms.length === plan.minMatchCount ? findRarestTerm(terms) : undefined;
  return requiredTerm ? queries.map((query) => `(${query}) & (${formatTermQuery(ownerId, requiredTerm)})`) : queries;
}

async function scoreEntries(
  transaction: Transaction,
  plan: SearchPlan,
  scoring: Scoring,
  { ownerId, maxMatchCount }: MatchScope,
): Promise<MatchRow[]> {
  const { rules } = scoring;
  const filterCondition = hasFilters(plan.filters)
    ? sql`EXISTS (SELECT FROM items WHERE items.id = entry.item_id AND ${buildFilterCondition(plan.filters)})`
    : sql`true`;
  const minScore = plan.minRelativeScore > 0 ? sql`max(score) OVER () * ${plan.minRelativeScore}` : sql`0`;
  const { rows } = await sql<MatchRow>`
    SELECT item_id, score, (count(*) OVER ())::integer AS total
    FROM (
      SELECT *, ${minScore} AS min_score
      FROM score_search_entries(
        ${formatQueries(ownerId, plan, scoring)},
        ${rules.map((rule) => rule.fixedScore)},
        ${rules.map((rule) => rule.lengthScaledScore)},
        ${rules.map((rule) => Number(rule.wordSet === 'all'))},
        ${plan.minMatchCount}
      ) AS entry
      WHERE ${filterCondition}
    ) AS matches
    WHERE score >= min_score
    ORDER BY score DESC, created_at DESC, item_id DESC
    LIMIT ${maxMatchCount}
  `.execute(transaction);
  return rows;
}

async function executePlan(transaction: Transaction, plan: SearchPlan, scope: MatchScope): Promise<Ranking> {
  if (plan.keywords.length === 0) {
    const matches = await listFilteredItems(transaction, plan.filters, scope);
    return { plan, terms: [], matches, total: matches[0]?.total ?? 0 };
  }
  const { terms, libraryItemCount } = await resolveTerms(transaction, plan.keywords);
  const rules = listScoreRules(terms, libraryItemCount);
  const matches =
    terms.length < plan.minMatchCount ? [] : await scoreEntries(transaction, plan, { terms, rules }, scope);
  return { plan, terms, matches, total: matches[0]?.total ?? 0 };
}

/** Returns the ranking of the first of `plans` that has matches. `transaction` comes from `runAsUser`. */
export async function findMatches(
  transaction: Transaction,
  plans: SearchPlan[],
  scope: MatchScope,
): Promise<Ranking | undefined> {
  for (const plan of plans) {
    const ranking = await executePlan(transaction, plan, scope);
    if (ranking.total > 0) {
      return ranking;
    }
  }
  return undefined;
}
