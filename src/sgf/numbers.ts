const DECIMAL_PATTERN = /^[+-]?(?:\d{1,6}(?:[.,]\d*)?|[.,]\d+)$/;

/** Parses a number with a decimal point or a decimal comma, or returns null. */
export function parseDecimal(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

/** A quarter fraction marks Chinese counting in stones, each worth two points: 3.75 is 7.5. */
export function convertStonesToPoints(value: number): number {
  return Math.abs(value) % 0.5 === 0.25 ? value * 2 : value;
}
