import { expect, test } from 'vitest';

import { appendParagraph } from '../../src';

test.each([
  ['New roof\n', ' Dry cellar', 'New roof\n\nDry cellar'],
  ['', 'Dry cellar', 'Dry cellar'],
  ['New roof', ' ', 'New roof'],
])('joins %j and %j into %j', (text, paragraph, expected) => {
  expect(appendParagraph(text, paragraph)).toBe(expected);
});
