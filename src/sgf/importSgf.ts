import { getOpponent } from '../go/color';
import { createResignation, getDefaultFirstPlayer } from '../go/move';
import { MAX_NAME_LENGTH, type RecordContent } from '../go/record';
import { parseWin } from '../go/result';
import type { Move, Stone } from '../go/types';
import { findIllegalMoves } from '../go/validation';
import { decodeFile, type DecodedFile } from './charset';
import { readGameInfo, type GameInfo } from './gameInfo';
import { parseCollection, type SgfCollection } from './grammar';
import { createHandicapStones } from './handicap';
import {
  createFailure,
  MAX_FILE_BYTE_COUNT,
  type ImportError,
  type ImportWarning,
  type Result,
} from './importIssues';
import { parseKomi } from './komi';
import { readMainLine, type MainLineContent } from './mainLine';
import { buildNotes } from './notes';
import { parseOutcome } from './outcome';
import { truncateText } from './text';

const DEFAULT_NAME = 'Imported game';
const SUPPORTED_BOARD_SIZE = /^19(?:\s*:\s*19)?$/;

interface ImportedRecord {
  readonly record: RecordContent;
  readonly warnings: ImportWarning[];
}

export type ImportResult = Result<ImportedRecord>;

function findGameTypeError({ GM = '1', SZ = '19' }: GameInfo): ImportError | null {
  if (Number(GM) !== 1) return { code: 'unsupportedGame' };
  return SUPPORTED_BOARD_SIZE.test(SZ) ? null : { code: 'unsupportedBoardSize', boardSize: SZ };
}

function listFileWarnings(
  { guessedCharset, hasUnreadableText }: DecodedFile,
  { firstTree: { variationCount, hasUnmatchedBracket }, treeCount }: SgfCollection,
): ImportWarning[] {
  const warnings: ImportWarning[] = [];
  if (guessedCharset !== null) warnings.push({ code: 'charsetGuessed', charset: guessedCharset });
  if (hasUnreadableText || hasUnmatchedBracket) warnings.push({ code: 'unreadableText' });
  if (treeCount > 1) warnings.push({ code: 'gamesSkipped', gameCount: treeCount - 1 });
  if (variationCount > 0) warnings.push({ code: 'variationsSkipped', variationCount });
  return warnings;
}

function listMoveWarnings(setup: readonly Stone[], content: MainLineContent): ImportWarning[] {
  const warnings: ImportWarning[] = [];
  if (content.hasSetupAfterMove) {
    warnings.push({ code: 'setupAfterMove', moveNumber: content.moves.length });
  }
  const [illegalMove, ...laterIllegalMoves] = findIllegalMoves(setup, content.moves);
  if (illegalMove !== undefined) {
    warnings.push({ code: 'illegalMove', ...illegalMove, laterCount: laterIllegalMoves.length });
  }
  return warnings;
}

function getFileBaseName(fileName: string): string {
  return fileName
    .replace(/\.[A-Za-z]+$/, '')
    .replace(/[\0\r\n]/g, ' ')
    .trim();
}

function appendResignation(moves: readonly Move[], result: string | null): readonly Move[] {
  const win = result === null ? null : parseWin(result);
  return win?.reason === 'R' ? [...moves, createResignation(getOpponent(win.winner))] : moves;
}

function buildRecord(
  gameInfo: GameInfo,
  content: MainLineContent,
  fileName: string,
): ImportedRecord {
  const mayLackHandicap = content.setup.length === 0 && content.firstPlayer === 'W';
  const handicapStones = mayLackHandicap ? createHandicapStones(Number(gameInfo.HA)) : [];
  const setup = [...content.setup, ...handicapStones];
  const warnings = listMoveWarnings(setup, content);
  if (handicapStones.length > 0) {
    warnings.push({ code: 'handicapAdded', stoneCount: handicapStones.length });
  }

  const { komi, warning: komiWarning } = parseKomi(gameInfo.KM ?? gameInfo.KO);
  if (komiWarning !== null) warnings.push(komiWarning);

  const fullName = gameInfo.GN ?? (getFileBaseName(fileName) || DEFAULT_NAME);
  const name = truncateText(fullName, MAX_NAME_LENGTH);
  if (name !== fullName) warnings.push({ code: 'nameTruncated' });

  const { status, result, unparsedResult } = parseOutcome(gameInfo.RE);
  const { comments } = content;
  const { notes, isTruncated } = buildNotes({ gameInfo, unparsedResult, comments, warnings });
  if (isTruncated) warnings.push({ code: 'notesTruncated' });

  const moves = appendResignation(content.moves, result);
  const firstPlayer = content.firstPlayer ?? getDefaultFirstPlayer(setup);
  return { record: { name, notes, komi, status, result, setup, moves, firstPlayer }, warnings };
}

/** Converts the main line of the first game in an SGF file to a record. It never throws. */
export function importSgf(bytes: Uint8Array, fileName: string): ImportResult {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    return createFailure({ code: 'fileTooLarge', byteCount: bytes.length });
  }
  const file = decodeFile(bytes);
  const collection = parseCollection(file.text);
  if (!collection.ok) return collection;

  const { mainLine } = collection.firstTree;
  const gameInfo = readGameInfo(mainLine);
  const gameTypeError = findGameTypeError(gameInfo);
  if (gameTypeError !== null) return createFailure(gameTypeError);

  const content = readMainLine(mainLine);
  if (!content.ok) return content;

  const { record, warnings } = buildRecord(gameInfo, content, fileName);
  return { ok: true, record, warnings: [...listFileWarnings(file, collection), ...warnings] };
}
