import { createTextSchema } from '@/utils/text/valueSchemas';

test.each(['', 'abc', '🎨🎨🎨', 'a\nb'])('%j is within a limit of 3 characters', (text) => {
  expect(createTextSchema(3).safeParse(text).success).toBe(true);
});

test.each(['abcd', '🎨🎨🎨🎨', 'abc\n'])('%j exceeds a limit of 3 characters', (text) => {
  expect(() => createTextSchema(3).parse(text)).toThrow('Use at most 3 characters.');
});
