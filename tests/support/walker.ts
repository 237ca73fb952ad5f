import { motor, project, withGroups } from './projects';

/** A project with a repeat, a reversed servo, a hold and Chinese in its name. */
export const walker = withGroups(
  project(
    [motor('S1', { reversed: true }), motor('M1')],
    [
      [200, { S1: 100, M1: 40 }],
      [100, { S1: 120, M1: 'hold' }],
      [200, { S1: 80, M1: -30 }],
    ],
    { name: 'Walker 步行' },
  ),
  [2, 3, 2, 'Step'],
);

export const WALKER_SETTINGS = { smoothingMs: 100 };

/** What it sends its motors with those settings. */
export const WALKER_LINES = [
  ...['D,M1,40', 'S,S1,85', 'S,S1,80'],
  ...['S,S1,60', 'D,M1,-30', 'S,S1,80', 'S,S1,100'],
  ...['S,S1,60', 'D,M1,-30', 'S,S1,80', 'S,S1,100'],
  'D,M1,0',
];
