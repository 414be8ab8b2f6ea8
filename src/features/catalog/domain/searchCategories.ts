import { normalizeSearchText } from './normalizeSearchText';
import {
  createQueryWord,
  hasSubstring,
  isTypoOf,
  isTypoOfPrefix,
  mayContainTypo,
  type QueryWord,
} from './queryWord';
import {
  getIndexedCandidate,
  TERM_DELIMITER,
  type IndexedCandidate,
  type SearchCandidate,
  type SearchField,
} from './searchIndex';

type WordMatcher = (word: QueryWord, spacedText: string) => boolean;
type FieldMatcher = (field: SearchField) => boolean;
type Rule = (candidate: IndexedCandidate) => boolean;

const matchesWholeWord: WordMatcher = (word, text) => word.forms.some((form) => text.includes(` ${form} `));

const matchesWordStart: WordMatcher = (word, text) =>
  hasSubstring(text, word.isCjk ? word.text : ` ${word.text}`) ||
  (word.forms.length > 1 && matchesWholeWord(word, text));

/** Finds the head of a compound, as "cake" in "cheesecake", without finding "cola" in "chocolate". */
const matchesWordEdge: WordMatcher = (word, text) =>
  matchesWordStart(word, text) ||
  (word.allowsFragment && word.forms.some((form) => text.includes(`${form} `)));

const matchesWithTypo: WordMatcher = (word, text) =>
  matchesWordStart(word, text) ||
  (mayContainTypo(word, text, ' ') &&
    text.split(' ').some((textWord) => isTypoOf(word, textWord) || isTypoOfPrefix(word, textWord)));

/** Requires all of `words` in one term, in any order. */
function createTermMatcher(words: readonly QueryWord[], matchesWord: WordMatcher): FieldMatcher {
  const matchesAllWords = (text: string) => words.every((word) => matchesWord(word, text));
  return ({ spacedText }) =>
    matchesAllWords(spacedText) &&
    (words.length === 1 || spacedText.split(TERM_DELIMITER).some(matchesAllWords));
}

/** Requires all of `words` in any of a candidate's terms, as in "pepsi cola". */
function createAcrossTermsRule(words: readonly QueryWord[], matchesWord: WordMatcher): Rule {
  return ({ name, aliases }) =>
    words.every((word) => matchesWord(word, name.spacedText) || matchesWord(word, aliases.spacedText));
}

/** Returns the rules for `matchers` on the name, followed by the rules for `matchers` on the aliases. */
function createFieldRules(...matchers: FieldMatcher[]): Rule[] {
  return (['name', 'aliases'] as const).flatMap((fieldKey) =>
    matchers.map(
      (matchesField): Rule =>
        (candidate) =>
          matchesField(candidate[fieldKey]),
    ),
  );
}

function createEqualityMatcher(texts: readonly string[]): FieldMatcher {
  const delimitedTexts = texts.map((text) => TERM_DELIMITER + text + TERM_DELIMITER);
  return ({ joinedText }) => delimitedTexts.some((text) => joinedText.includes(text));
}

/** A cheap necessary condition for every direct rule: the candidate contains a form of every word. */
function createDirectFilter(words: readonly QueryWord[]): Rule {
  return ({ name, aliases }) =>
    words.every(({ forms }) =>
      forms.some((form) => name.joinedText.includes(form) || aliases.joinedText.includes(form)),
    );
}

/** Rules for a correctly spelled query, best first. `phrase` is the whole query without spaces. */
function createDirectRules(words: readonly QueryWord[], phrase: QueryWord): Rule[] {
  const matchesPrefix: FieldMatcher = ({ joinedText }) =>
    hasSubstring(joinedText, TERM_DELIMITER + phrase.text);
  const matchesWholeWords = createTermMatcher(words, matchesWholeWord);
  // For "app", "Apple" precedes "Apple juice". The two outer delimiters are not words.
  const hasQueryWordCount: FieldMatcher = ({ spacedText }) =>
    spacedText.split(' ').length - 2 === words.length;
  return [
    ...createFieldRules(createEqualityMatcher([phrase.text])),
    ...createFieldRules(createEqualityMatcher(phrase.forms)),
    ({ name }) => (matchesPrefix(name) || matchesWholeWords(name)) && hasQueryWordCount(name),
    ...createFieldRules(matchesWholeWords, matchesPrefix, createTermMatcher(words, matchesWordStart)),
    createAcrossTermsRule(words, matchesWordEdge),
  ];
}

/** Rules for a query that has no close direct match, best first. */
function createFallbackRules(words: readonly QueryWord[], phrase: QueryWord): Rule[] {
  return [
    ...createFieldRules(
      ({ joinedText }) =>
        mayContainTypo(phrase, joinedText, TERM_DELIMITER) &&
        joinedText.split(TERM_DELIMITER).some((term) => isTypoOf(phrase, term)),
    ),
    ...createFieldRules(createTermMatcher(words, matchesWithTypo)),
    ...createFieldRules(({ joinedText }) => phrase.allowsFragment && hasSubstring(joinedText, phrase.text)),
  ];
}

/** Orders the matching candidates by their first matching rule, and keeps their order within a rule. */
function rankCandidates<T extends SearchCandidate>(candidates: readonly T[], rules: readonly Rule[]): T[] {
  const matchesByRule = rules.map((): T[] => []);
  for (const candidate of candidates) {
    const indexed = getIndexedCandidate(candidate);
    matchesByRule[rules.findIndex((rule) => rule(indexed))]?.push(candidate);
  }
  return matchesByRule.flat();
}

/**
 * Returns the candidates whose name or aliases match `query`, best first. A blank `query` returns all
 * candidates in their order. Typos are tolerated only when no word of a candidate starts as typed, so
 * "cake" does not find "coke".
 */
export function searchCategories<T extends SearchCandidate>(query: string, candidates: readonly T[]): T[] {
  if (query.trim() === '') return [...candidates];
  const wordTexts = normalizeSearchText(query).split(' ');
  const phrase = createQueryWord(wordTexts.join(''));
  if (phrase.text === '') return [];
  const words = [...new Set(wordTexts)].map(createQueryWord);

  const passesDirectFilter = createDirectFilter(words);
  const directMatches = rankCandidates(
    candidates.filter((candidate) => passesDirectFilter(getIndexedCandidate(candidate))),
    createDirectRules(words, phrase),
  );
  const [bestMatch] = directMatches;
  const isCloseMatch = createAcrossTermsRule(words, matchesWordStart);
  if (bestMatch && isCloseMatch(getIndexedCandidate(bestMatch))) return directMatches;
  return [...new Set([...directMatches, ...rankCandidates(candidates, createFallbackRules(words, phrase))])];
}
