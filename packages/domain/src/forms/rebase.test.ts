import { expect, test } from 'vitest';
import { rebase } from './rebase';

const first = { type: 'watering', quantity: '210', notes: '' };
const typing = (fields) => ({ values: { ...first, ...fields }, origin: { values: first, lineage: 'a' } });
const stored = (fields, lineage = 'b a') => ({ values: { ...first, ...fields }, lineage });

test('changes to different fields both stand, and build on the later version', () => {
  expect(rebase(typing({ notes: 'Dry' }), stored({ quantity: '333' }))).toMatchObject({
    values: { quantity: '333', notes: 'Dry' },
    origin: { values: { quantity: '333', notes: '' }, lineage: 'b a' },
  });
  expect(rebase(typing({ quantity: '333' }), stored({ quantity: '333' })).origin.lineage).toBe('b a');
});

test("the grower's field overrules the other's, and never claims to have seen it", () => {
  const once = rebase(typing({ quantity: '250' }), stored({ quantity: '333' }));
  expect(rebase(once, stored({ quantity: '333', notes: 'Dry' }, 'c b a'))).toMatchObject({
    values: { quantity: '250', notes: 'Dry' },
    origin: { lineage: 'a' },
  });
});

test('linked fields are not mixed: 250 litres do not become a harvest of 250 kg', () => {
  expect(
    rebase(typing({ quantity: '250' }), stored({ type: 'harvest' }), [['type', 'quantity']]),
  ).toMatchObject({
    values: { type: 'watering', quantity: '250' },
    origin: { lineage: 'a' },
  });
});

test('saving would overrule a deletion', () => {
  expect(rebase(typing({ notes: 'Dry' }), { ...stored({}), deleted: true }).origin.lineage).toBe('a');
});
