import type { Komi } from '../go/record';
import type { IllegalMoveReason } from '../go/types';

export const MAX_FILE_BYTE_COUNT = 1024 * 1024;

/** The reason that a file was rejected. */
export type ImportError = Readonly<
  | { code: 'fileTooLarge'; byteCount: number }
  | { code: 'notSgf' }
  | { code: 'truncatedFile' }
  | { code: 'unsupportedGame' }
  | { code: 'unsupportedBoardSize'; boardSize: string }
  | { code: 'tooManyMoves' }
  | { code: 'invalidMovePoint'; moveNumber: number }
  | { code: 'invalidSetupPoint' }
>;

/** Something that an accepted file lost, or that the import changed or assumed. */
export type ImportWarning = Readonly<
  | { code: 'charsetGuessed'; charset: string }
  | { code: 'unreadableText' }
  | { code: 'gamesSkipped'; gameCount: number }
  | { code: 'variationsSkipped'; variationCount: number }
  | { code: 'handicapAdded'; stoneCount: number }
  | { code: 'setupAfterMove'; moveNumber: number }
  | { code: 'illegalMove'; moveNumber: number; reason: IllegalMoveReason; laterCount: number }
  | { code: 'komiChanged'; originalKomi: number; komi: Komi }
  | { code: 'komiUnreadable'; originalText: string; komi: Komi }
  | { code: 'nameTruncated' }
  | { code: 'notesTruncated' }
>;

interface ImportFailure {
  readonly ok: false;
  readonly error: ImportError;
}

/** The fields of `Value` on success, or the error that rejects the file. */
export type Result<Value> = ({ readonly ok: true } & Value) | ImportFailure;

export function createFailure(error: ImportError): ImportFailure {
  return { ok: false, error };
}
