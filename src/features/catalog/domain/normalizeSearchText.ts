type Replacement = readonly [character: string, replacement: string];

/** Letters that Unicode decomposition keeps, with what a user types in their place. */
const LETTER_REPLACEMENTS: Replacement[] = [
  ['ı', 'i'],
  ['ß', 'ss'],
  ['œ', 'oe'],
  ['æ', 'ae'],
  ['ø', 'o'],
  ['ł', 'l'],
  ['đ', 'd'],
  ['\u0671', '\u0627'], // Alef wasla to alef
  ['\u0629', '\u0647'], // Ta marbuta to heh
  ['\u0649', '\u064a'], // Alef maksura to yeh
  ['\u06cc', '\u064a'], // Farsi yeh to yeh
  ['\u06a9', '\u0643'], // Keheh to kaf
];

const FIRST_HIRAGANA = 0x3041;
const FIRST_KATAKANA = 0x30a1;
const KANA_COUNT = 86;
const KATAKANA_REPLACEMENTS = Array.from({ length: KANA_COUNT }, (_, index): Replacement => [
  String.fromCharCode(FIRST_KATAKANA + index),
  String.fromCharCode(FIRST_HIRAGANA + index),
]);

/** Maps consecutive jamo, starting at `firstCharCode`, to the space-separated items of `keystrokes`. */
function listJamoReplacements(firstCharCode: number, keystrokes: string): Replacement[] {
  return keystrokes
    .normalize('NFKD')
    .split(' ')
    .map((keys, index) => [String.fromCharCode(firstCharCode + index), keys]);
}

/**
 * An input method shows 사과 as 삭 and then 사고 while it is typed, so Hangul is compared as keystrokes:
 * compound vowels are split, and final consonants take their initial form.
 */
const HANGUL_REPLACEMENTS = [
  ...listJamoReplacements(0x116a, 'ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ'),
  ...listJamoReplacements(0x11a8, 'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ'),
  ...listJamoReplacements(0x11b7, 'ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'),
];

const REPLACEMENTS = new Map([...LETTER_REPLACEMENTS, ...KATAKANA_REPLACEMENTS, ...HANGUL_REPLACEMENTS]);
const NON_ASCII = /[\u0080-\uffff]/;

/**
 * Latin and Cyrillic accents, Arabic vowel marks and hamza, and emoji variation selectors.
 * The kana voicing marks (U+3099, U+309A) stay, because they distinguish words: パン and ハン.
 */
const COMBINING_MARKS = /[\u0300-\u036f\u064b-\u065f\u0670\ufe00-\ufe0f]/g;
/** Apostrophes, standalone hamza, tatweel, and zero-width or direction controls. */
const IGNORED_CHARACTERS = /['`‘’ʼ\u0621\u0640\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Excludes the space itself: every regular expression match is costly on Hermes. */
const SEPARATORS = /[\t-\r!-/:-@[-`{-~¡«·»¿،؛؟\u2010-\u2029\u3001-\u3003\u3008-\u3011\u301c\u30fb]/g;
const REPEATED_SPACES = / {2,}/g;

function foldUnicode(text: string): string {
  const decomposedText = text.normalize('NFKD').toLowerCase().replace(COMBINING_MARKS, '');
  let foldedText = '';
  // On Hermes an indexed loop is faster than a string iterator or a `replace` callback.
  for (let index = 0; index < decomposedText.length; index++) {
    const character = decomposedText.charAt(index);
    foldedText += REPLACEMENTS.get(character) ?? character;
  }
  return foldedText;
}

/**
 * Returns `text` without differences of case, accent, width, kana type or punctuation, as words separated
 * by single spaces. The result is for comparison only, never for display.
 */
export function normalizeSearchText(text: string): string {
  const foldedText = NON_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase();
  return foldedText
    .replace(IGNORED_CHARACTERS, '')
    .replace(SEPARATORS, ' ')
    .replace(REPEATED_SPACES, ' ')
    .trim();
}
