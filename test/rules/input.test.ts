import {
  countCharacters,
  isBlank,
  parseWholeNumber,
  validateLength,
  validateWholeNumber,
} from '../../src/rules/input';

describe('blank text', () => {
  test.each([
    ['a zero-width space', '\u200b'],
    ['the variation selector of a deleted emoji', '\ufe0f'],
    ['direction marks around a space', '\u202a \u202c'],
    ['a Hangul filler', '\u3164'],
  ])('includes %s', (_name, text) => {
    expect(isBlank(text)).toBe(true);
  });

  test('excludes an emoji with a variation selector', () => {
    expect(isBlank('\u2764\ufe0f')).toBe(false);
  });
});

describe('text length', () => {
  test.each([
    ['', 0],
    [' \n\t\u00a0', 0],
    ['  two words  ', 9],
    ['🌱🌱', 2],
  ])('%j counts as %i characters', (text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });

  test('500 emoji between spaces fit a limit of 500', () => {
    expect(validateLength(` ${'🌱'.repeat(500)} `, 500)).toBeUndefined();
  });

  test('501 emoji get a message that names the limit and the excess', () => {
    expect(validateLength('🌱'.repeat(501), 500)).toMatch(/500 characters.*1 too many/);
  });
});

describe('a whole number from 0 to 100', () => {
  test.each([
    [' 80 ', 80],
    ['080', 80],
    ['80%', 80],
    ['80 %', 80],
    ['８０', 80],
    ['\u0668\u0660', 80],
    ['\u06f9\u06f0', 90],
    ['९०', 90],
    ['৯০', 90],
    ['25 Min', 25],
    ['25 minutes', 25],
    ['1 minute', 1],
    ['0', 0],
    ['100', 100],
  ])('typed as %j is %i', (text, expected) => {
    expect(parseWholeNumber(text, 0, 100)).toBe(expected);
    expect(validateWholeNumber(text, 0, 100)).toBeUndefined();
  });

  test.each(['', ' ', '%', '50.5', '50,5', '101', '-1', '1e1', '0x10', '8 0', 'ten'])(
    'typed as %j gets a message that names the range',
    text => {
      expect(parseWholeNumber(text, 0, 100)).toBeNull();
      expect(validateWholeNumber(text, 0, 100)).toContain('from 0 to 100');
    },
  );
});
