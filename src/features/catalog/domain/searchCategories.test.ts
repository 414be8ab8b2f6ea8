import fc from 'fast-check';

import englishFoods from '../../../shared/i18n/locales/en/foods.json';
import { searchCategories } from './searchCategories';

function buildCandidate(name: string, ...aliases: string[]) {
  return { id: name, name, aliases };
}

function searchNames(query: string, names: string[]): string[] {
  const candidates = names.map((name) => buildCandidate(name));
  return searchCategories(query, candidates).map((candidate) => candidate.name);
}

describe('matching', () => {
  test.each([
    ['accents', 'the', 'Thé'],
    ['case and accents', 'CREME', 'Crème brûlée'],
    ['accents in the query', 'cáfé', 'Cafe'],
    ['a cedilla', 'cay', 'Çay'],
    ['a dotless i', 'sut tatlisi', 'Süt tatlısı'],
    ['a dotted capital I', 'İNCİR', 'incir'],
    ['a sharp s', 'suss', 'Süß'],
    ['a ligature', 'oeuf', 'Œuf'],
    ['a Cyrillic yo', 'мед', 'Мёд'],
    ['a hamza', 'ارز', 'أرز'],
    ['Arabic vowel marks', 'تَمْر', 'تمر'],
    ['a tatweel', 'عســل', 'عسل'],
    ['a ta marbuta', 'كيكه', 'كيكة'],
    ['an alef maksura', 'حلوي', 'حلوى'],
    ['the Arabic article in the query', 'الشاي', 'شاي'],
    ['the Arabic article in the name', 'شاي', 'كوب الشاي'],
    ['full-width letters', 'ｃｏｌａ', 'Cola'],
    ['half-width katakana', 'ﾊﾟﾝ', 'パン'],
    ['hiragana for katakana', 'こーら', 'コーラ'],
    ['katakana for hiragana', 'ダンゴ', 'だんご'],
    ['a kana substring', 'ケーキ', 'チーズケーキ'],
    ['a Han substring', '茶', '珍珠奶茶'],
    ['a Hangul substring', '우유', '바나나우유'],
    ['an ampersand and an apostrophe', 'm&ms', 'M&M’s'],
    ['a missing space', 'kitkat', 'Kit Kat'],
    ['an extra space', 'cheese cake', 'Cheesecake'],
    ['a hyphen', 'coca cola', 'Coca-Cola'],
    ['surrounding whitespace', '\u3000 cola\n', 'Cola'],
    ['a direction mark', '\u200fشاي', 'شاي'],
    ['word prefixes', 'choc ch', 'Chocolate chip cookie'],
    ['word order', 'cake chocolate', 'Chocolate cake'],
    ['an English plural', 'doughnuts', 'Doughnut'],
    ['an English singular', 'cherry', 'Cherries'],
    ['a French plural', 'gateaux', 'Gâteau'],
    ['a Portuguese plural', 'pães', 'Pão'],
    ['a Turkish plural', 'elmalar', 'Elma'],
    ['a Russian plural', 'конфеты', 'Конфета'],
    ['the head of a compound', 'eis', 'Vanilleeis'],
    ['the middle of a compound', 'kuch', 'Apfelkuchen'],
    ['a missing letter', 'choclate cake', 'Chocolate cake'],
    ['an extra letter', 'bananna', 'Banana'],
    ['a wrong letter', 'croissent', 'Croissant'],
    ['a wrong first letter', 'kola', 'Cola'],
    ['a transposition', 'mlik', 'Milk'],
    ['a transposition of the first letters', 'ocla', 'Cola'],
    ['a typo in a prefix', 'strwab', 'Strawberries'],
    ['a typo and word order', 'cake choclate', 'Chocolate cake'],
  ])('handles %s: %j finds %j', (_, query, name) => {
    expect(searchNames(query, ['Water', name])).toEqual([name]);
  });

  test.each(['ㅅ', '사', '삭', '사고', '사과'])('finds 사과 at the input method state %j', (query) => {
    expect(searchNames(query, ['콜라', '사과'])).toEqual(['사과']);
  });

  test.each([
    ['パン', 'ハン'],
    ['ハン', 'パン'],
    ['ハ', 'パン'],
    ['コーラ', 'ショコラ'],
    ['tea', 'Pea'],
    ['bxnxna', 'Banana'],
    ['apple cake', 'Apple juice'],
    ['.*', 'Cola'],
    ['🍩', 'Cola'],
  ])('%j does not find %j', (query, name) => {
    expect(searchNames(query, [name])).toEqual([]);
  });

  test('finds words that are spread over the name and an alias', () => {
    const cola = buildCandidate('Cola', 'pepsi');

    expect(searchCategories('pepsi cola', [buildCandidate('Diet cola'), cola])).toEqual([cola]);
  });

  test.each(['', '  '])('returns all candidates in order for the blank query %j', (query) => {
    expect(searchNames(query, ['Water', 'Cola'])).toEqual(['Water', 'Cola']);
  });
});

describe('ranking', () => {
  test('orders exact name, exact alias, whole word, prefix, alias word and compound', () => {
    const expected = [
      buildCandidate('Cake'),
      buildCandidate('Torte', 'cake'),
      buildCandidate('Carrot cake'),
      buildCandidate('Cakepop mix'),
      buildCandidate('Muffin', 'small cake'),
      buildCandidate('Cheesecake'),
    ];

    expect(searchCategories('cake', [...expected].reverse())).toEqual(expected);
  });

  test('ranks a completed name before a longer name', () => {
    expect(searchNames('app', ['Apple juice', 'Apple'])).toEqual(['Apple', 'Apple juice']);
  });

  test('keeps the order of candidates that match equally well', () => {
    expect(searchNames('pie', ['Pecan pie', 'Apple pie'])).toEqual(['Pecan pie', 'Apple pie']);
  });

  test('omits typo and mid-word matches when a word matches as typed', () => {
    expect(searchNames('cola', ['Chocolate', 'Kola', 'Cola'])).toEqual(['Cola']);
  });

  test('returns each candidate at most once for any query', () => {
    const names = ['Apple', 'Maple syrup', 'パン', '사과', 'شاي'];

    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[aplem ]{0,7}$/)), (query) => {
        const matches = searchNames(query, names);
        expect(matches).toEqual([...new Set(matches)]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('English catalogue', () => {
  const candidates = Object.entries(englishFoods).map(([id, food]) => ({ id, ...food }));

  test.each([
    ['cola', 'cola'],
    ['coke', 'cola'],
    ['coke zero', 'diet-cola'],
    ['doughnuts', 'doughnut'],
    ['donuts', 'doughnut'],
    ['chocolat cake', 'chocolate-cake'],
    ['cake chocolate', 'chocolate-cake'],
    ['chocolate', 'milk-chocolate'],
    ['cookies', 'chocolate-chip-cookie'],
    ['strawberry', 'strawberries'],
    ['icecream', 'ice-cream'],
    ['cheescake', 'cheesecake'],
    ['m&ms', 'candy-coated-chocolate'],
    ['kitkat', 'chocolate-wafer-bar'],
    ['snikers', 'peanut-caramel-bar'],
    ['crisps', 'potato-chips'],
    ['boba', 'bubble-tea'],
    ['turkish delight', 'jelly-candy'],
  ])('%j ranks %s first', (query, expectedId) => {
    expect(searchCategories(query, candidates)[0]?.id).toBe(expectedId);
  });

  test('ranks every category first for its own name', () => {
    const misranked = candidates.filter(({ id, name }) => searchCategories(name, candidates)[0]?.id !== id);

    expect(misranked).toEqual([]);
  });

  test('finds every category by each of its aliases', () => {
    const unmatchedAliases = candidates.flatMap((candidate) =>
      candidate.aliases.filter((alias) => !searchCategories(alias, candidates).includes(candidate)),
    );

    expect(unmatchedAliases).toEqual([]);
  });

  test('returns no candidates for an unknown word', () => {
    expect(searchCategories('xylophone', candidates)).toEqual([]);
  });
});
