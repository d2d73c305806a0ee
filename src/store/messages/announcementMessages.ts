import { formatResult } from '../../go/result';
import { getBoardView } from '../editor/boardView';
import type { EditorState } from '../editor/editorReducer';
import { getDraftResult, isGameFinished } from '../editor/selectors';
import { formatMoveAnnouncement } from './commonMessages';
import { getEditorStatus } from './editorMessages';

/** Returns the text that a screen reader announces whenever it changes. */
export function getEditorAnnouncement(state: EditorState): string {
  const { game, mode } = state.draft;
  const { headline, detail, isError } = getEditorStatus(state);
  const statusText = detail === undefined ? headline : `${headline}, ${detail}`;
  if (isError) return statusText;

  const { playedMoves } = getBoardView(game, mode);
  const moveText = formatMoveAnnouncement(playedMoves.at(-1), playedMoves.length);
  const result = isGameFinished(state.draft) ? getDraftResult(state.draft) : null;
  switch (mode.kind) {
    case 'playing':
      return result === null ? moveText : formatResult(result);
    case 'scoring':
      return result === null || !mode.isTallied ? statusText : formatResult(result);
    case 'correction':
      return mode.pointRequest === null ? `${moveText}. ${detail}` : statusText;
    case 'placement':
      return statusText;
  }
}
