import { i18n } from './i18n';

test('plurals follow each language on an engine with no rules of its own', () => {
  const rows = (lng, count) => i18n.t('export.rows', { lng, count });
  expect([0, 1, 2].map((count) => rows('en', count))).toEqual(['0 rows', '1 row', '2 rows']);
  expect([0, 1, 2].map((count) => rows('fr', count))).toEqual(['0 ligne', '1 ligne', '2 lignes']);
});
