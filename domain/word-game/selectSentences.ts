import { QUESTIONS_IN_ROUND } from '../actions';
import type { Sentence } from '../documents/wordGame';
import { keepApart, timesAsked } from './keepApart';
import { type Random, sample, shuffle } from './random';

const FEWEST_SENTENCES = 4;
const RECENT_PAGES = 3;
const RECENT_SLOTS = QUESTIONS_IN_ROUND / 2;
const SEEN_IDS_KEPT = 200;

export type Selection = {
  currentPage: number;
  /** The one seen longest ago comes first. */
  recentlySeenIds: string[];
  random: Random;
};

export function availableSentences(sentences: Sentence[], currentPage: number): Sentence[] {
  return sentences.filter(({ page, deleted }) => !deleted && page <= currentPage);
}

export function isEnoughForRound(available: Sentence[]): boolean {
  return available.length >= FEWEST_SENTENCES;
}

export function recentlySeenAfter(recentlySeenIds: string[], seenNowIds: string[]): string[] {
  const seenNow = new Set(seenNowIds);
  return [...recentlySeenIds.filter((id) => !seenNow.has(id)), ...seenNow].slice(-SEEN_IDS_KEPT);
}

function onRecentPages(available: Sentence[]): Sentence[] {
  const pages = [...new Set(available.map(({ page }) => page))];
  const earliest = Math.min(...pages.sort((low, high) => low - high).slice(-RECENT_PAGES));
  return available.filter(({ page }) => page >= earliest);
}

/** A round's worth of the pool: those not seen lately at random, then those seen longest ago. */
function freshest(pool: Sentence[], { recentlySeenIds, random }: Selection): Sentence[] {
  const seenOrder = new Map(recentlySeenIds.map((id, order) => [id, order]));
  const unseen = pool.filter(({ id }) => !seenOrder.has(id));
  const fresh = sample(unseen, QUESTIONS_IN_ROUND, random);
  if (fresh.length === QUESTIONS_IN_ROUND) return fresh;

  const seen = pool
    .filter(({ id }) => seenOrder.has(id))
    .sort((first, second) => (seenOrder.get(first.id) ?? 0) - (seenOrder.get(second.id) ?? 0));
  return [...fresh, ...seen].slice(0, QUESTIONS_IN_ROUND);
}

/** Takes candidates in order, and repeats one only when all of them have been asked as often. */
function fillSlots(asked: Sentence[], slots: number, candidates: Sentence[]): Sentence[] {
  const filled = [...asked];
  for (let times = 0; filled.length < slots; times += 1) {
    filled.push(...candidates.filter((sentence) => timesAsked(sentence, filled) === times));
  }
  return filled.slice(0, slots);
}

/** The sentences of a round in the order asked, or none when the learner has too few. */
export function selectSentences(sentences: Sentence[], selection: Selection): Sentence[] {
  const available = availableSentences(sentences, selection.currentPage);
  if (!isEnoughForRound(available)) return [];

  const recent = fillSlots([], RECENT_SLOTS, freshest(onRecentPages(available), selection));
  const all = fillSlots(recent, QUESTIONS_IN_ROUND, freshest(available, selection));
  return keepApart(shuffle(all, selection.random));
}
