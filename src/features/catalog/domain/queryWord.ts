import { distance } from 'fastest-levenshtein';

/** Shorter words are one edit away from too many unrelated words. */
const MIN_TYPO_LENGTH = 4;
/** A Hangul syllable takes two to four keystrokes, so this is about three syllables. */
const MIN_HANGUL_TYPO_LENGTH = 7;
const MIN_PREFIX_TYPO_LENGTH = 5;
const MIN_FRAGMENT_LENGTH = 3;

const HANGUL = /[\u1100-\u11ff]/;
const KANA_OR_HAN = /[\u3041-\u30ff\u3400-\u9fff]/;
const KANA_VOICING_MARKS = ['\u3099', '\u309a'];

/** Plural endings of the supported languages and the Arabic article, as they read after normalization. */
const INFLECTIONS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/[sxneыи]$/, ''],
  [/(es|en|er|lar|ler|ات)$/, ''],
  [/ies$/, 'y'],
  [/y$/, 'ies'],
  [/ces$/, 'z'],
  [/(oes|aes)$/, 'ao'],
  [/ns$/, 'm'],
  [/i$/, 'o'],
  [/[ыи]$/, 'а'],
  [/^ال/, ''],
];

/** A normalized word of a query, with the values that matching needs computed once. */
export interface QueryWord {
  text: string;
  /** `text` and its possible singular or plural forms. */
  forms: string[];
  /** True for scripts that join words without spaces, in which a word can start at any character. */
  isCjk: boolean;
  allowsFragment: boolean;
  allowsTypo: boolean;
  /** The characters before and after the middle character of `text`. */
  head: string;
  tail: string;
  /** Every spelling of `text` with two adjacent characters swapped. */
  transpositions: string[];
}

function listTranspositions(text: string): string[] {
  return Array.from(
    { length: text.length - 1 },
    (_, index) => text.slice(0, index) + text.charAt(index + 1) + text.charAt(index) + text.slice(index + 2),
  );
}

export function createQueryWord(text: string): QueryWord {
  const inflectedForms = INFLECTIONS.map(([pattern, replacement]) => text.replace(pattern, replacement));
  const isHangul = HANGUL.test(text);
  // Normalization makes a voicing mark a separate character, which must not count towards the length.
  const letterCount = [...text].filter((character) => !KANA_VOICING_MARKS.includes(character)).length;
  const allowsTypo = letterCount >= (isHangul ? MIN_HANGUL_TYPO_LENGTH : MIN_TYPO_LENGTH);
  const middleIndex = Math.floor(text.length / 2);
  return {
    text,
    forms: [...new Set([text, ...inflectedForms.filter((form) => form.length >= MIN_FRAGMENT_LENGTH)])],
    isCjk: isHangul || KANA_OR_HAN.test(text),
    allowsFragment: letterCount >= MIN_FRAGMENT_LENGTH,
    allowsTypo,
    head: text.slice(0, middleIndex),
    tail: text.slice(middleIndex + 1),
    transpositions: allowsTypo ? listTranspositions(text) : [],
  };
}

/** Like `text.includes(substring)`, but a match cannot end between a kana and its voicing mark. */
export function hasSubstring(text: string, substring: string): boolean {
  let index = text.indexOf(substring);
  while (index !== -1 && KANA_VOICING_MARKS.includes(text.charAt(index + substring.length))) {
    index = text.indexOf(substring, index + 1);
  }
  return index !== -1;
}

/** True when at most one insertion, deletion, substitution or transposition separates the two words. */
export function isTypoOf({ text, transpositions }: QueryWord, word: string): boolean {
  if (Math.abs(word.length - text.length) > 1) return false;
  // One edit leaves the first or the last character intact, which excludes most words cheaply.
  if (word[0] !== text[0] && word[word.length - 1] !== text[text.length - 1]) return false;
  return distance(text, word) <= 1 || transpositions.includes(word);
}

/** True when `queryWord` is a prefix of `word` with one typo after the first character. */
export function isTypoOfPrefix(queryWord: QueryWord, word: string): boolean {
  const { text } = queryWord;
  if (text.length < MIN_PREFIX_TYPO_LENGTH || word.length <= text.length || word[0] !== text[0]) return false;
  return (
    isTypoOf(queryWord, word.slice(0, text.length)) || isTypoOf(queryWord, word.slice(0, text.length + 1))
  );
}

/**
 * A cheap filter for typo matching: one edit leaves the word's head or tail intact, so `text` must have
 * one of them next to `delimiter`.
 */
export function mayContainTypo(queryWord: QueryWord, text: string, delimiter: string): boolean {
  return (
    queryWord.allowsTypo &&
    (text.includes(delimiter + queryWord.head) || text.includes(queryWord.tail + delimiter))
  );
}
