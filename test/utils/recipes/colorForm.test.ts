import * as v from 'valibot';

import { colorFormSchema } from '@/utils/recipes/colorForm';

test.each(['#11AAFF', '11aaff', ' #1af ', '＃１１ＡＡＦＦ'])(
  'reads the swatch %j as #11AAFF',
  (text) => {
    expect(v.parse(colorFormSchema.entries.swatch, text)).toBe('#11AAFF');
  },
);

test.each(['', 'blue', '#11AAF', '#11AAFF00'])('rejects the swatch %j', (text) => {
  expect(() => v.parse(colorFormSchema.entries.swatch, text)).toThrow('Enter a hex code');
});
