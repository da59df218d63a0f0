import { appendCopySuffix } from '@/utils/text/appendCopySuffix';
import { formatByteCount } from '@/utils/text/formatByteCount';
import { formatCount } from '@/utils/text/formatCount';
import { formatRelativeDate } from '@/utils/text/formatDate';

test.each([
  [1, '1 recipe'],
  [0, '0 recipes'],
  [10000, '10,000 recipes'],
])('formats the count %d as %j', (count, expected) => {
  expect(formatCount(count, 'recipe')).toBe(expected);
});

test.each([
  [300, '1 KB'],
  [999_500, '1.0 MB'],
  [8_400_000, '8.4 MB'],
  [1_260_000_000, '1.3 GB'],
])('formats %d bytes as %j', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 8, 0, 1), 'Today'],
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 11, 28), '28 Dec 2026'],
])('formats %s as %j on 8 January 2027', (date, expected) => {
  expect(formatRelativeDate(date.getTime(), new Date(2027, 0, 8, 12).getTime())).toBe(expected);
});

test('omits the copy suffix where it would exceed maxLength', () => {
  expect(appendCopySuffix('Desert tank', 12)).toBe('Desert tank');
});
