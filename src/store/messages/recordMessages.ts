import { countMoves } from '../../go/move';
import type { RecordStatus } from '../../go/record';
import { formatResult } from '../../go/result';
import type { EditorDraft } from '../editor/draft';
import type { DraftLoadError } from '../editor/draftStorage';
import { findOverwriteLoss, type SavedGame } from '../editor/savedGame';
import type { FileOutcome } from '../storage/importFile';
import {
  formatCount,
  formatMovesAfter,
  READ_FAILED_MESSAGE,
  WRITE_FAILED_MESSAGE,
} from './commonMessages';
import { formatImportError, formatImportWarning } from './importMessages';

export const STATUS_LABELS: Record<RecordStatus, string> = {
  in_progress: 'In progress',
  completed: 'Completed',
};

export const DRAFT_LOAD_MESSAGES: Record<DraftLoadError, { title: string; description: string }> = {
  databaseUnavailable: {
    title: 'Could not open your games',
    description: 'Nothing was changed. Check that the device has free space, then try again.',
  },
  unsupportedSchema: {
    title: 'Update Tejun to continue',
    description: 'Your games were saved by a newer version of the app. They have not been changed.',
  },
  invalidDraft: {
    title: 'Could not read your last game',
    description: 'The game that was in the editor is damaged. Your saved records are not affected.',
  },
};

/** Returns `87 moves · komi 6.5 · in progress`, or the result on a second line. */
export function formatSavedGame({ moves, komi, result, status }: SavedGame): string {
  const summary = `${formatCount(countMoves(moves), 'move')} · komi ${komi}`;
  if (result !== null) return `${summary}\n${formatResult(result)}`;
  return `${summary} · ${STATUS_LABELS[status].toLowerCase()}`;
}

/** Says what Overwrite does to the source record, or returns null without one. */
export function formatOverwriteEffect(draft: EditorDraft): string | null {
  if (draft.sourceRecord === null) return null;

  const { name, moves, result } = draft.sourceRecord;
  const loss = findOverwriteLoss(draft);
  switch (loss?.kind) {
    case undefined:
      return `Overwrite replaces “${name}” (${formatCount(countMoves(moves), 'move')}).`;
    case 'setup':
      return `Overwrite removes setup stones from “${name}”.`;
    case 'result':
      return `Overwrite does not keep the result ${result} of “${name}”.`;
    case 'moves':
      return loss.firstMoveNumber > Math.min(countMoves(draft.game.moves), countMoves(moves))
        ? `Overwrite drops ${formatMovesAfter(moves, loss.firstMoveNumber - 1)} from “${name}”.`
        : `Overwrite changes the stored moves of “${name}”, starting at move ${loss.firstMoveNumber}.`;
  }
}

export function formatFileOutcome(outcome: FileOutcome): string {
  switch (outcome.status) {
    case 'imported':
      return ['Imported.', ...outcome.warnings.map(formatImportWarning)].join(' ');
    case 'rejected':
      return formatImportError(outcome.error);
    case 'readFailed':
      return READ_FAILED_MESSAGE;
    case 'writeFailed':
      return WRITE_FAILED_MESSAGE;
  }
}
