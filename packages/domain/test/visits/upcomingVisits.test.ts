import { expect, test } from 'vitest';

import { listUpcomingVisits } from '../../src';
import { buildVisit } from '../factories';

const NOW = '2027-01-08T12:00:00.000Z';

test('lists the future visits, soonest first', () => {
  const visits = [
    buildVisit({ id: 'next-week', visitedAt: '2027-01-15T09:00:00.000Z' }),
    buildVisit({ id: 'now', visitedAt: NOW }),
    buildVisit({ id: 'tonight', visitedAt: '2027-01-08T18:00:00.000Z' }),
  ];

  expect(listUpcomingVisits(visits, Date.parse(NOW)).map(({ id }) => id)).toEqual([
    'tonight',
    'next-week',
  ]);
});

test.each(['rejected', 'unavailable'] as const)(
  'leaves out a future visit that is %s',
  (status) => {
    const visit = buildVisit({ status, visitedAt: '2027-01-15T09:00:00.000Z' });

    expect(listUpcomingVisits([visit], Date.parse(NOW))).toEqual([]);
  },
);
