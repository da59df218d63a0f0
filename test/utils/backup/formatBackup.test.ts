import { formatMergeCounts, formatOmissions } from '@/utils/backup/formatBackup';

test.each([
  [0, 0, [], undefined],
  [0, 0, ['a.jpg'], '1 photo'],
  [2, 0, ['a.jpg'], '2 recipes and 1 photo'],
  [1, 3, ['a.jpg', 'b.jpg'], '1 recipe, 3 paints and 2 photos'],
])(
  'formats %d recipes, %d paints and the photos %j as %p',
  (unreadableRecipeCount, unreadablePaintCount, missingPhotoFileNames, expected) => {
    expect(
      formatOmissions({ unreadableRecipeCount, unreadablePaintCount, missingPhotoFileNames }),
    ).toBe(expected);
  },
);

test('leaves out the merge counts that are 0', () => {
  expect(formatMergeCounts({ added: 1200, updated: 0, upToDate: 8, skipped: 0 })).toMatch(
    /^1,200\snew · 8\salready\sup\sto\sdate$/,
  );
});

test('says so when a backup has no record of a kind', () => {
  expect(formatMergeCounts({ added: 0, updated: 0, upToDate: 0, skipped: 0 })).toBe(
    'None in this backup',
  );
});
