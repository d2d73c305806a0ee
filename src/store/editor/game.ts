import { areSameMoves, getDefaultFirstPlayer, getResignedColor } from '../../go/move';
import { areSameStones } from '../../go/placement';
import type { Komi, MoveSequence } from '../../go/record';
import { createResignationResult } from '../../go/result';
import type { Color, Move } from '../../go/types';

/** The part of the draft that Undo restores. */
export interface EditorGame extends MoveSequence {
  /** Equals `moves.length` unless a record was opened at an earlier move. */
  readonly cursor: number;
  /** Null until the user chooses, so that the default follows the setup. */
  readonly chosenFirstPlayer: Color | null;
  /** The colour that the Black & White placement option adds next. */
  readonly nextSetupColor: Color;
  readonly komi: Komi;
  /** The result of the loaded or saved record; cleared when the setup, moves or komi change. */
  readonly recordedResult: string | null;
}

export function createGame(komi: Komi): EditorGame {
  return {
    setup: [],
    moves: [],
    cursor: 0,
    chosenFirstPlayer: null,
    nextSetupColor: 'B',
    komi,
    recordedResult: null,
  };
}

/** Replaces the moves and puts the cursor after the last one. */
export function setMoves(game: EditorGame, moves: readonly Move[]): EditorGame {
  return { ...game, moves, cursor: moves.length, recordedResult: null };
}

export function setKomi(game: EditorGame, komi: Komi): EditorGame {
  return komi === game.komi ? game : { ...game, komi, recordedResult: null };
}

export function getFirstPlayer(game: EditorGame): Color {
  const [firstMove] = game.moves;
  if (firstMove !== undefined && firstMove.kind !== 'resign') return firstMove.color;
  return game.chosenFirstPlayer ?? getDefaultFirstPlayer(game.setup);
}

export function getGameResult(game: EditorGame): string | null {
  const resignedColor = getResignedColor(game.moves);
  return resignedColor === null ? game.recordedResult : createResignationResult(resignedColor);
}

export function isCursorAtEnd(game: EditorGame): boolean {
  return game.cursor === game.moves.length;
}

/** Returns true when the cursor is after a resignation, which makes the game read-only. */
export function isResigned(game: EditorGame): boolean {
  return isCursorAtEnd(game) && getResignedColor(game.moves) !== null;
}

/** Placement and scoring apply only to the final position of a game that nobody resigned. */
export function canEditFinalPosition(game: EditorGame): boolean {
  return isCursorAtEnd(game) && !isResigned(game);
}

export function isSameSequence(first: MoveSequence, second: MoveSequence): boolean {
  return areSameMoves(first.moves, second.moves) && areSameStones(first.setup, second.setup);
}
