import { describe, expect, test } from 'vitest';
import { LANGUAGES, translations, translatorFor } from './translations';

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const textsOf = (language) => Object.fromEntries(flatten(translations[language].translation));
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = textsOf('en');

describe.each(LANGUAGES)('the %s file', (language) => {
  const texts = textsOf(language);

  test('has every key, no other, and no blank text', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(english).sort());
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
  });

  test('fills in the same values as English', () => {
    const of = (file) => Object.keys(english).map((key) => [key, placeholders(file[key] ?? '')]);
    expect(of(texts)).toEqual(of(english));
  });
});

test('French counts and numbers follow French rules', () => {
  const t = translatorFor('fr');
  expect(t('challenges.points', { count: 0 })).toBe('0 point');
  expect(t('challenges.points', { count: 1200 })).toMatch(/^1\s200 points$/);
});
