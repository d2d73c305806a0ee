import { MAX_NOTES_LENGTH } from '../go/record';
import { formatGameInfo, type GameInfo } from './gameInfo';
import type { ImportWarning } from './importIssues';
import type { SgfComment } from './mainLine';
import { parseText, truncateText } from './text';

const PARAGRAPH_SEPARATOR = '\n\n';

/** A warning about a value that the import chose, which the notes keep after the report closes. */
type ChangeWarning = Extract<
  ImportWarning,
  { code: 'komiChanged' | 'komiUnreadable' | 'handicapAdded' }
>;

interface NotesSource {
  readonly gameInfo: GameInfo;
  readonly unparsedResult: string | null;
  readonly comments: readonly SgfComment[];
  readonly warnings: readonly ImportWarning[];
}

interface ImportedNotes {
  readonly notes: string;
  readonly isTruncated: boolean;
}

function isChangeWarning(warning: ImportWarning): warning is ChangeWarning {
  return ['komiChanged', 'komiUnreadable', 'handicapAdded'].includes(warning.code);
}

export function formatChangeNote(warning: ChangeWarning): string {
  switch (warning.code) {
    case 'komiChanged':
      return `Komi ${warning.originalKomi} was changed to ${warning.komi}.`;
    case 'komiUnreadable':
      return `Komi “${warning.originalText}” could not be read and was set to ${warning.komi}.`;
    case 'handicapAdded':
      return `The ${warning.stoneCount} handicap stones were missing and were put on the standard points.`;
  }
}

function joinNonEmpty(parts: readonly string[], separator: string): string {
  return parts.filter((part) => part !== '').join(separator);
}

/** Stops once the text exceeds MAX_NOTES_LENGTH, since the rest would be cut. */
function formatComments(comments: readonly SgfComment[]): string {
  let text = '';
  for (const { moveNumber, value } of comments) {
    const comment = parseText(value).trim();
    if (comment === '') continue;
    if (text !== '') text += PARAGRAPH_SEPARATOR;
    text += moveNumber === 0 ? comment : `Move ${moveNumber}: ${comment}`;
    if (text.length > MAX_NOTES_LENGTH) break;
  }
  return text;
}

function formatFileText({ gameInfo, unparsedResult, comments }: NotesSource): string {
  const resultLine = unparsedResult === null ? '' : `Result: ${unparsedResult}`;
  const header = joinNonEmpty([formatGameInfo(gameInfo), resultLine], '\n');
  // An export holds its notes as the only comment, which must come back with its whitespace.
  if (header === '' && comments.length === 1 && comments[0]?.moveNumber === 0) {
    return parseText(comments[0].value);
  }
  return joinNonEmpty([header, formatComments(comments)], PARAGRAPH_SEPARATOR);
}

/** Joins game info, comments and change notes within MAX_NOTES_LENGTH. Change notes are never cut. */
export function buildNotes(source: NotesSource): ImportedNotes {
  const changeNotes = source.warnings.filter(isChangeWarning).map(formatChangeNote).join('\n');
  const reservedLength = changeNotes === '' ? 0 : PARAGRAPH_SEPARATOR.length + changeNotes.length;
  const fileText = formatFileText(source);
  const truncatedText = truncateText(fileText, MAX_NOTES_LENGTH - reservedLength);
  return {
    notes: joinNonEmpty([truncatedText, changeNotes], PARAGRAPH_SEPARATOR),
    isTruncated: truncatedText !== fileText,
  };
}
