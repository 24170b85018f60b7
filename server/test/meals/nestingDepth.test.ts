import { expect, test } from 'vitest';

import { checkNestingDepth } from '../../src/recipes/runPageParser';

test.each(['<div>', '<div></span>'])('6,000 repetitions of %s are rejected', (markup) => {
  expect(() => checkNestingDepth(markup.repeat(6000))).toThrow('nests over 5000 elements');
});

test.each(['<div></DIV>', '<li>', '<img src="a">', '<path d="M0 0"/>'])('6,000 repetitions of %s pass', (markup) => {
  expect(() => checkNestingDepth(markup.repeat(6000))).not.toThrow();
});
