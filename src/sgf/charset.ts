import {
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  labelToName,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** The WHATWG name of Latin-1, which SGF defines as the default of CA. */
const DEFAULT_CHARSET = 'windows-1252';
const ASCII_INCOMPATIBLE_CHARSETS = ['UTF-16LE', 'UTF-16BE', 'replacement'];
const MAX_SAMPLE_BYTE_COUNT = 4096;
const MIN_SAMPLE_NON_ASCII_BYTE_COUNT = 24;
const MAX_ASCII_PREFIX_LENGTH = 64;
const REPLACEMENT_CHARACTER = '\ufffd';

const CHARSET_PROPERTY = /\bCA\s*\[([\w\s.:-]{1,40})\]/;
const NON_ASCII_BYTE = /[\x80-\xff]/g;
/** A `]` before another `]` or a non-ASCII byte is a trail byte, not the end of the value. */
const NON_ASCII_VALUE = /\[([^[\]\x80-\xff]*)([\x80-\xff](?:[^\]]|\](?=[\]\x80-\xff])){0,4096})/g;
/** A non-ASCII character directly before a move node, where a value's `]` should be. */
const UNCLOSED_VALUE_END = /([^\s\0-\x7f])(?:\\\])?(?=[\s()]*;[BW]\[[a-t]{0,2}\])/g;

export interface DecodedFile {
  readonly text: string;
  /** The charset when it is a guess other than UTF-8, otherwise null. */
  readonly guessedCharset: string | null;
  readonly hasUnreadableText: boolean;
}

/** Returns the charset that `label` names, or null when it cannot apply to ASCII markup. */
function resolveLabel(label: string | null | undefined): string | null {
  const charset = labelToName(label ?? '');
  return charset === null || ASCII_INCOMPATIBLE_CHARSETS.includes(charset) ? null : charset;
}

/** Returns the non-ASCII property values: chardet is slow, and move lists mislead it. */
function createSample(byteString: string): string {
  let sample = '';
  for (const [, asciiPrefix = '', remainder] of byteString.matchAll(NON_ASCII_VALUE)) {
    sample += `${asciiPrefix.slice(-MAX_ASCII_PREFIX_LENGTH)}${remainder} `;
    if (sample.length >= MAX_SAMPLE_BYTE_COUNT) break;
  }
  // chardet underrates every multi-byte charset on a few characters, so a short sample is repeated.
  const nonAsciiByteCount = sample.match(NON_ASCII_BYTE)?.length ?? 1;
  const repeatCount = Math.ceil(MIN_SAMPLE_NON_ASCII_BYTE_COUNT / nonAsciiByteCount);
  return sample.repeat(repeatCount).slice(0, MAX_SAMPLE_BYTE_COUNT);
}

function guessCharset(byteString: string): string {
  const sample = createSample(byteString);
  if (sample === '') return 'UTF-8';
  return resolveLabel(detect(isomorphicEncode(sample))) ?? DEFAULT_CHARSET;
}

/** The wrong charset can consume or escape a closing `]`, which would hide the next move. */
function restoreClosingBrackets(text: string): string {
  return text.replace(UNCLOSED_VALUE_END, `$1${REPLACEMENT_CHARACTER}]`);
}

/**
 * Decodes the whole file before it is parsed, because the trail byte of a Shift_JIS, GBK or Big5
 * character can equal `]` or `\`.
 */
export function decodeFile(bytes: Uint8Array): DecodedFile {
  const byteString = isomorphicDecode(bytes);
  const declaredCharset =
    getBOMEncoding(bytes) ?? resolveLabel(CHARSET_PROPERTY.exec(byteString)?.[1]);
  const charset = declaredCharset ?? guessCharset(byteString);
  const decoder = new TextDecoder(charset);
  const decodedText = decoder.decode(bytes);
  const isValidUtf8 = decoder.encoding === 'utf-8' && !decodedText.includes(REPLACEMENT_CHARACTER);
  const text = isValidUtf8 ? decodedText : restoreClosingBrackets(decodedText);
  return {
    text,
    hasUnreadableText: text.includes(REPLACEMENT_CHARACTER),
    guessedCharset: declaredCharset === null && charset !== 'UTF-8' ? charset : null,
  };
}
