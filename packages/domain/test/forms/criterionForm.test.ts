import { expect, test } from 'vitest';

import { createCriterionFormSchema } from '../../src';

const schema = createCriterionFormSchema([{ name: 'État général' }]);

test('trims a new name', () => {
  expect(schema.parse({ name: ' État ' })).toEqual({ name: 'État' });
});

test.each(['État général', 'etat general', ' ÉTAT   GÉNÉRAL '])(
  'rejects %j as a duplicate',
  (name) => {
    expect(schema.safeParse({ name }).error?.issues).toMatchObject([
      { params: { reason: 'duplicateCriterion' } },
    ]);
  },
);
