import { colorFormSchema } from '@/utils/recipes/colorForm';

test.each(['#11AAFF', '11aaff', ' #1af ', '＃１１ＡＡＦＦ'])(
  'reads the swatch %j as #11AAFF',
  (text) => {
    expect(colorFormSchema.shape.swatch.parse(text)).toBe('#11AAFF');
  },
);

test.each(['', 'blue', '#11AAF', '#11AAFF00'])('rejects the swatch %j', (text) => {
  expect(() => colorFormSchema.shape.swatch.parse(text)).toThrow('Enter a hex code');
});
