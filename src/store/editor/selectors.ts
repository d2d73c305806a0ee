import memoizeOne from 'memoize-one';

import { createMarginResult } from '../../go/result';
import { calculateScore, type Score } from '../../go/scoring';
import { getBoardView } from './boardView';
import { hasPendingEdits } from './correction';
import type { EditorDraft, ScoringMode } from './draft';
import {
  getFirstPlayer,
  getGameResult,
  isCursorAtEnd,
  isSameSequence,
  type EditorGame,
} from './game';

const getMemoizedScore = memoizeOne(calculateScore);

export function getScore(game: EditorGame, mode: ScoringMode): Score {
  return getMemoizedScore(getBoardView(game, mode).position, mode.marks, game.komi);
}

export function getScoringResult(game: EditorGame, mode: ScoringMode): string {
  const { winner, margin } = getScore(game, mode);
  return createMarginResult(winner, margin);
}

/** Returns the tally, the resignation or the record's result, whichever the draft has. */
export function getDraftResult({ game, mode }: EditorDraft): string | null {
  const isTallied = mode.kind === 'scoring' && mode.isTallied;
  return isTallied ? getScoringResult(game, mode) : getGameResult(game);
}

export function isGameFinished(draft: EditorDraft): boolean {
  return isCursorAtEnd(draft.game) && getDraftResult(draft) !== null;
}

export function hasUnsavedChanges(draft: EditorDraft): boolean {
  const { game, mode, sourceRecord } = draft;
  if (sourceRecord === null) return game.setup.length > 0 || game.moves.length > 0;
  if (mode.kind === 'correction' && hasPendingEdits(game, mode)) return true;

  const { name, notes } = { ...sourceRecord, ...draft.saveFormEdits };
  return (
    name !== sourceRecord.name ||
    notes !== sourceRecord.notes ||
    game.komi !== sourceRecord.komi ||
    getFirstPlayer(game) !== sourceRecord.firstPlayer ||
    getDraftResult(draft) !== sourceRecord.result ||
    !isSameSequence(game, sourceRecord)
  );
}
