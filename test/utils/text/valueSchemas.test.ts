import * as v from 'valibot';

import { createTextSchema } from '@/utils/text/valueSchemas';

test.each(['', 'abc', '🎨🎨🎨', 'a\nb'])('%j is within a limit of 3 characters', (text) => {
  expect(v.is(createTextSchema(3), text)).toBe(true);
});

test.each(['abcd', '🎨🎨🎨🎨', 'abc\n'])('%j exceeds a limit of 3 characters', (text) => {
  expect(() => v.parse(createTextSchema(3), text)).toThrow('Use at most 3 characters.');
});
