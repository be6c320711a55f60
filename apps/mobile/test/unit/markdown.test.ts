import { expect, test } from 'vitest';

import {
  estimateReadingMinutes,
  extractSummary,
  parseHttpsUrl,
} from '../../src/screens/Article/markdown';

test.each([
  ['drops formatting', 'Ask for the **DPE** [here](https://example.com).', 'Ask for the DPE here.'],
  ['skips a leading heading', '# Title\n\nFirst.\n\nSecond.', 'First.'],
  ['joins wrapped lines', 'One\r\ntwo.', 'One two.'],
  ['decodes entities', 'Q&amp;A&nbsp;: &eacute;t&#233;', 'Q&A\u00A0: été'],
  ['keeps HTML as typed', 'A <b>bold</b> claim', 'A <b>bold</b> claim'],
  ['is empty without a paragraph', '- Only\n- a list', ''],
  ['shortens a long paragraph', 'word '.repeat(40), `${'word '.repeat(23)}word…`],
])('extractSummary %s', (_description, markdown, expected) => {
  expect(extractSummary(markdown)).toBe(expected);
});

test.each([
  ['https://example.com/?a=1&copy=2', 'https://example.com/?a=1&copy=2'],
  ['HTTPS://example.com/?a=1&amp;b=2', 'https://example.com/?a=1&b=2'],
  ['http://example.com', null],
  ['javascript:alert(1)', null],
  ['tel:0102030405', null],
  ['/settings', null],
])('parseHttpsUrl turns %s into %s', (href, expected) => {
  expect(parseHttpsUrl(href)).toBe(expected);
});

test.each([
  [0, 1],
  [350, 2],
  [900, 5],
])('estimateReadingMinutes gives %d words %d minutes', (wordCount, expected) => {
  expect(estimateReadingMinutes('word '.repeat(wordCount))).toBe(expected);
});
