import { normalizeSearchText } from './normalizeSearchText';

export interface SearchCandidate {
  id: string;
  name: string;
  aliases: readonly string[];
}

/** ASCII unit separator: it survives normalization and cannot be typed. */
export const TERM_DELIMITER = '\u001f';

/**
 * Normalized terms (a name, or a list of aliases) in one string, so that a match is a single native
 * substring search. The examples show TERM_DELIMITER as `|`.
 */
export interface SearchField {
  /** A space on both sides of every word: `| kit kat | lion bar |`. */
  spacedText: string;
  /** No spaces, so that "kit kat" equals "kitkat": `|kitkat|lionbar|`. */
  joinedText: string;
}

export interface IndexedCandidate {
  name: SearchField;
  aliases: SearchField;
}

function createSearchField(terms: readonly string[]): SearchField {
  const spacedText = normalizeSearchText(['', ...terms, ''].join(` ${TERM_DELIMITER} `));
  return { spacedText, joinedText: spacedText.replaceAll(' ', '') };
}

const indexCache = new WeakMap<SearchCandidate, IndexedCandidate>();

/** Normalizes `candidate` once per object; callers keep candidate objects stable between keystrokes. */
export function getIndexedCandidate(candidate: SearchCandidate): IndexedCandidate {
  let indexed = indexCache.get(candidate);
  if (!indexed) {
    indexed = { name: createSearchField([candidate.name]), aliases: createSearchField(candidate.aliases) };
    indexCache.set(candidate, indexed);
  }
  return indexed;
}

/** Indexes `candidates` ahead of the first search. Indexing the catalogue takes longer than several searches. */
export function buildSearchIndex(candidates: readonly SearchCandidate[]): void {
  for (const candidate of candidates) getIndexedCandidate(candidate);
}
