import assert from 'node:assert/strict';
import { buildPositions } from '../../src/go/position';
import { calculateScore } from '../../src/go/scoring';
import { parseSgfPoint } from '../../src/sgf/coordinates';
import { exportSgf } from '../../src/sgf/exportSgf';
import { importSgf } from '../../src/sgf/importSgf';
import { formatBoardDiagram } from '../support/notation';

const REJECTION_CODES = {
  size: ['unsupportedBoardSize'],
  game: ['unsupportedGame'],
  syntax: ['notSgf', 'truncatedFile'],
};

/** Compares the keys of `actual` that `expected` defines; expected.json omits unknown values. */
function assertDefinedFields(actual, expected) {
  const keys = Object.keys(actual).filter((key) => expected[key] !== undefined);
  const pickFields = (source) => Object.fromEntries(keys.map((key) => [key, source[key]]));
  assert.notEqual(keys.length, 0, `expected.json defines none of ${Object.keys(actual)}`);
  assert.deepEqual(pickFields(actual), pickFields(expected));
}

function findWarning(warnings, code) {
  return warnings.find((warning) => warning.code === code);
}

function summarizeReplay(setup, moves) {
  const position = buildPositions(setup, moves).at(-1);
  return {
    moveCount: moves.filter((move) => move.kind !== 'resign').length,
    passCount: moves.filter((move) => move.kind === 'pass').length,
    blackSetupCount: setup.filter((stone) => stone.color === 'B').length,
    whiteSetupCount: setup.filter((stone) => stone.color === 'W').length,
    capturesByBlack: position.capturesByBlack,
    capturesByWhite: position.capturesByWhite,
    finalBoard: formatBoardDiagram(position),
  };
}

function checkBeforeIllegalMove(setup, moves, { beforeIllegalMove }) {
  const legalMoves = moves.slice(0, beforeIllegalMove.moveCount);
  assertDefinedFields(summarizeReplay(setup, legalMoves), beforeIllegalMove);
}

function checkReplay({ record: { setup, moves }, warnings }, expected) {
  assertDefinedFields(summarizeReplay(setup, moves), expected);
  const warning = findWarning(warnings, 'illegalMove');
  assert.deepEqual(
    [warning?.moveNumber, warning?.reason],
    [expected.illegalMove?.moveNumber, expected.illegalMove?.reason],
  );
  if (expected.illegalMove) checkBeforeIllegalMove(setup, moves, expected);
}

/** expected.json replays HA[5] from the empty board, which makes one move a suicide. */
function checkAddedHandicap({ record: { setup, moves }, warnings }, expected) {
  assertDefinedFields(summarizeReplay(setup, moves), { ...expected, blackSetupCount: 5 });
  checkBeforeIllegalMove([], moves, expected);
  assert.equal(findWarning(warnings, 'illegalMove'), undefined);
}

/** expected.json applies the AE after move 385 and continues to move 386. */
function checkSetupAfterMove({ record, warnings }) {
  assert.equal(record.moves.length, 385);
  assert.equal(findWarning(warnings, 'setupAfterMove')?.moveNumber, 385);
}

/** Files for which the import rules differ from the plain SGF semantics of expected.json. */
const REPLAY_CHECK_OVERRIDES = {
  'fox-handicap-without-stones.sgf': checkAddedHandicap,
  'mid-game-add-empty.sgf': checkSetupAfterMove,
};

/** Files whose text is lost, with the warning that must say so. */
const TEXT_LOSS_WARNINGS = {
  'fox-damaged-utf8.sgf': 'charsetGuessed',
  'wrong-ca-euc-kr-as-utf8.sgf': 'unreadableText',
};

function checkText({ record, warnings }, fileName, expected) {
  const lossCode = TEXT_LOSS_WARNINGS[fileName];
  if (lossCode !== undefined) {
    assert.ok(findWarning(warnings, lossCode), `warnings lack code=${lossCode}`);
    return;
  }
  const expectedName = expected.GN?.trim() || fileName.replace(/\.sgf$/, '');
  assert.equal(record.name, expectedName.slice(0, 60).trimEnd());
  for (const text of [expected.PB, expected.PW, expected.rootComment].filter(Boolean)) {
    assert.ok(record.notes.includes(text.trim()), `notes lack ${JSON.stringify(text)}`);
  }
}

function checkScore({ record }, expected) {
  const marks = {
    deadStones: expected.deadStones.map(parseSgfPoint),
    excludedPoints: expected.excludedPoints.map(parseSgfPoint),
  };
  const position = buildPositions(record.setup, record.moves).at(-1);
  const score = calculateScore(position, marks, expected.komi);
  assertDefinedFields({ ...score, result: `${score.winner}+${score.margin}` }, expected);
  assert.equal(record.result, expected.result);
}

/** SGF has no status, so a completed record without a result does not keep it. */
function checkRoundTrip({ record }) {
  const reimported = importSgf(Buffer.from(exportSgf(record)), 'export.sgf');
  assert.deepEqual({ ...reimported.record, status: record.status }, record);
}

/** Throws when the import, replay or score of a file differs from its entry in expected.json. */
export function checkFile(bytes, fileName, expected) {
  const result = importSgf(bytes, fileName);
  if (expected.rejected) {
    const codes = REJECTION_CODES[expected.rejected];
    assert.ok(codes.includes(result.error?.code), `code=${result.error?.code} is not in ${codes}`);
    return;
  }
  assert.equal(result.error, undefined);
  (REPLAY_CHECK_OVERRIDES[fileName] ?? checkReplay)(result, expected);
  if ('GN' in expected) checkText(result, fileName, expected);
  if ('deadStones' in expected) checkScore(result, expected);
  checkRoundTrip(result);
}
