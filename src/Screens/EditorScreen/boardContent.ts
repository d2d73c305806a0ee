import type { BoardContent } from '../../components/Board/Board';
import { createLastMoveMarkers, type BoardMarker } from '../../components/Board/markers';
import { countMoves } from '../../go/move';
import { subtractStones } from '../../go/position';
import { removeStones } from '../../go/scoring';
import type { Color } from '../../go/types';
import { getBoardView } from '../../store/editor/boardView';
import type { EditorMode, ScoringMode } from '../../store/editor/draft';
import { isResigned, type EditorGame } from '../../store/editor/game';
import { getPlacementColor } from '../../store/editor/placementReducer';
import { getScore } from '../../store/editor/selectors';
import { buildCorrectionMarkers } from './correction/correctionMarkers';

function buildScoringContent(game: EditorGame, mode: ScoringMode): BoardContent {
  const finalPosition = getBoardView(game, mode).position;
  const position = removeStones(finalPosition, mode.marks.deadStones);
  const deadStones = subtractStones(finalPosition, position);
  return {
    position,
    markers: [
      ...deadStones.map((stone): BoardMarker => ({ kind: 'fadedStone', ...stone })),
      ...mode.marks.excludedPoints.map((point): BoardMarker => ({ kind: 'cross', ...point })),
    ],
    territory: { stones: getScore(game, mode).territory, isFaint: !mode.isTallied },
  };
}

export function buildBoardContent(game: EditorGame, mode: EditorMode): BoardContent {
  const { position, playedMoves } = getBoardView(game, mode);
  switch (mode.kind) {
    case 'playing':
      return { position, markers: createLastMoveMarkers(playedMoves[countMoves(playedMoves) - 1]) };
    case 'placement':
      return {
        position,
        markers: mode.selectedPoint ? [{ kind: 'ring', ...mode.selectedPoint }] : [],
      };
    case 'scoring':
      return buildScoringContent(game, mode);
    case 'correction':
      return { position, markers: buildCorrectionMarkers(game, mode) };
  }
}

export function acceptsPoints(game: EditorGame, mode: EditorMode): boolean {
  return mode.kind === 'correction' ? mode.pointRequest !== null : !isResigned(game);
}

export function getPreviewColor(game: EditorGame, mode: EditorMode): Color | null {
  if (mode.kind === 'scoring') return null;
  if (mode.kind === 'placement') return getPlacementColor(game, mode);
  return getBoardView(game, mode).colorToPlay;
}
