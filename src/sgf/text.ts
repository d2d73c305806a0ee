const LINE_BREAK = /\r\n?|\n\r(?!\n)/g;
/** A soft line break, which leaves the capture group empty, or an escaped character. */
const ESCAPE_SEQUENCE = /\\(?:\n|([^]))/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Unescapes an SGF Text value. NUL is removed, because SQLite ends a string there. */
export function parseText(value: string): string {
  return value.replace(LINE_BREAK, '\n').replace(ESCAPE_SEQUENCE, '$1').replaceAll('\0', '');
}

/** Unescapes an SGF SimpleText value into one trimmed line. */
export function parseSimpleText(value: string): string {
  return parseText(value).replaceAll('\n', ' ').trim();
}

export function escapeText(text: string): string {
  return text.replace(/[\\\]]/g, '\\$&');
}

/** Cuts `text` to at most `maxLength` UTF-16 code units, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
}
