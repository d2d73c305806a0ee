import { truncateText } from './text';

const DEFAULT_BASE_NAME = 'Game';
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, and file systems allow 255 bytes. */
const MAX_BASE_NAME_LENGTH = 80;

/** Path separators, characters reserved on Windows, control characters and bidi controls. */
const UNSAFE_CHARACTER = /[/\\:*?"<>|\0-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069]/g;
/** A leading dot hides the file, and Windows rejects a trailing dot or space. */
const OUTER_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a file name, with its `.sgf` extension, that is valid on phones and desktops. */
export function createExportFileName(recordName: string): string {
  const baseName = truncateText(recordName, MAX_BASE_NAME_LENGTH)
    .replace(UNSAFE_CHARACTER, '_')
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '$&_');
  return `${baseName || DEFAULT_BASE_NAME}.sgf`;
}
