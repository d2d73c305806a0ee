import { MAX_MOVE_COUNT, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../go/record';
import type { IllegalMoveReason } from '../../go/types';
import { MAX_FILE_BYTE_COUNT, type ImportError, type ImportWarning } from '../../sgf/importIssues';
import { formatChangeNote } from '../../sgf/notes';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const BOARD_SIZE_PATTERN = /^(\d{1,2})(?:\s*:\s*(\d{1,2}))?$/;
const VOWEL_SOUND_NUMBER = /^(?:8\d?|11|18)$/;

const ILLEGAL_MOVE_PHRASES: Record<IllegalMoveReason, string> = {
  occupied: 'is on an occupied point',
  suicide: 'is a suicide',
  ko: 'retakes a ko at once',
};

/** Rounds to one decimal, but never down to the limit that the file exceeds. */
function formatFileTooLarge(byteCount: number): string {
  const limit = MAX_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE;
  const size = Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1));
  const sizeText = size > limit ? size : `just over ${limit}`;
  return `The file is ${sizeText} MB. The limit is ${limit} MB.`;
}

function formatBoardSize(boardSize: string): string {
  const [, columnCount, rowCount = columnCount] = BOARD_SIZE_PATTERN.exec(boardSize) ?? [];
  if (columnCount === undefined) return 'The board size could not be read.';
  const article = VOWEL_SOUND_NUMBER.test(columnCount) ? 'an' : 'a';
  return `This is ${article} ${columnCount}×${rowCount} game.`;
}

/** Returns `1 variation was` or `2 variations were`. */
function formatCountClause(count: number, noun: string): string {
  return count === 1 ? `1 ${noun} was` : `${count.toLocaleString('en')} ${noun}s were`;
}

export function formatImportError(error: ImportError): string {
  switch (error.code) {
    case 'fileTooLarge':
      return formatFileTooLarge(error.byteCount);
    case 'notSgf':
      return 'This is not an SGF game record.';
    case 'truncatedFile':
      return 'The file is cut off. The start or the end of the game is missing.';
    case 'unsupportedGame':
      return 'This is a record of another game. Only Go can be imported.';
    case 'unsupportedBoardSize':
      return `${formatBoardSize(error.boardSize)} Only 19×19 can be imported.`;
    case 'tooManyMoves':
      return `The game is too long. The limit is ${MAX_MOVE_COUNT.toLocaleString('en')} moves.`;
    case 'invalidMovePoint':
      return `Move ${error.moveNumber} is not on the board.`;
    case 'invalidSetupPoint':
      return 'A stone of the starting position is not on the board.';
  }
}

export function formatImportWarning(warning: ImportWarning): string {
  switch (warning.code) {
    case 'charsetGuessed':
      return `The text was read as ${warning.charset}, which is a guess. Check the name and notes.`;
    case 'unreadableText':
      return 'Some text could not be read. Check the name and notes.';
    case 'gamesSkipped':
      return `Only the first game was kept. ${formatCountClause(warning.gameCount, 'other game')} skipped.`;
    case 'variationsSkipped':
      return `Only the main line was kept. ${formatCountClause(warning.variationCount, 'variation')} skipped.`;
    case 'setupAfterMove':
      return `The file adds or removes stones after move ${warning.moveNumber}, so the record ends there.`;
    case 'illegalMove': {
      const sentence = `Move ${warning.moveNumber} ${ILLEGAL_MOVE_PHRASES[warning.reason]} and was kept as recorded.`;
      if (warning.laterCount === 0) return sentence;
      return `${sentence} ${formatCountClause(warning.laterCount, 'later illegal move')} also kept.`;
    }
    case 'komiChanged':
    case 'komiUnreadable':
    case 'handicapAdded':
      return formatChangeNote(warning);
    case 'nameTruncated':
      return `The name was cut to ${MAX_NAME_LENGTH} characters.`;
    case 'notesTruncated':
      return `The comments were cut, because notes hold ${MAX_NOTES_LENGTH.toLocaleString('en')} characters.`;
  }
}
