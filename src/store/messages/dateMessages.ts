const DAY_OPTIONS = { day: 'numeric', month: 'short' } as const;
const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', DAY_OPTIONS);
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { ...DAY_OPTIONS, year: 'numeric' });
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit' });

/** Returns `4 Jan 2027`. */
export function formatDate(date: Date): string {
  return DATE_FORMAT.format(date);
}

/** Returns `Today`, `Yesterday`, `4 Jan` within the year of `now`, or else the full date. */
export function formatRelativeDate(date: Date, now: Date): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return date.getFullYear() === now.getFullYear() ? DAY_FORMAT.format(date) : formatDate(date);
}

export function formatDefaultName(now: Date): string {
  return `Game ${DAY_FORMAT.format(now)} ${TIME_FORMAT.format(now)}`;
}
