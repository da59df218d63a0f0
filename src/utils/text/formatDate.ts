const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function formatDayAndMonth(date: Date): string {
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
}

/** Formats `timestamp` in the local time zone: "8 Jan 2027". */
export function formatDate(timestamp: number): string {
  const date = new Date(timestamp);
  return `${formatDayAndMonth(date)} ${date.getFullYear()}`;
}

/** Returns "Today", "Yesterday", "4 Jan" within the year of `now`, otherwise "28 Dec 2026". */
export function formatRelativeDate(timestamp: number, now: number = Date.now()): string {
  const date = new Date(timestamp);
  const today = new Date(now);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);

  if (date.toDateString() === today.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  if (date.getFullYear() === today.getFullYear()) return formatDayAndMonth(date);
  return formatDate(timestamp);
}
