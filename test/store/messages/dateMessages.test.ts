import { formatRelativeDate } from '../../../src/store/messages/dateMessages';

describe('formatRelativeDate', () => {
  it.each([
    ['Today', new Date(2027, 0, 8, 0, 0)],
    ['Yesterday', new Date(2027, 0, 7, 23, 59)],
    ['4 Jan', new Date(2027, 0, 4)],
    ['12 Dec 2026', new Date(2026, 11, 12)],
  ])('returns %s', (expectedText, date) => {
    expect(formatRelativeDate(date, new Date(2027, 0, 8, 0, 5))).toBe(expectedText);
  });
});
