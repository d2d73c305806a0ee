import { applyMove, createPosition, getPositionAt, type BoardPosition } from '../../go/position';
import type { Move, Stone } from '../../go/types';

type PositionBuilder = (
  setup: readonly Stone[],
  moves: readonly Move[],
) => readonly BoardPosition[];

/** Returns a `buildPositions` that replays only from the first move changed since its last call. */
function createPositionCache(): PositionBuilder {
  let cachedSetup: readonly Stone[] | null = null;
  let cachedMoves: readonly Move[] = [];
  let positions: BoardPosition[] = [];

  return (setup, moves) => {
    if (setup !== cachedSetup) {
      cachedSetup = setup;
      cachedMoves = [];
      positions = [createPosition(setup)];
    }
    if (moves === cachedMoves) return positions;

    let commonCount = 0;
    while (commonCount < moves.length && moves[commonCount] === cachedMoves[commonCount])
      commonCount++;
    positions = positions.slice(0, commonCount + 1);
    for (const move of moves.slice(commonCount)) {
      positions.push(applyMove(getPositionAt(positions, positions.length - 1), move));
    }
    cachedMoves = moves;
    return positions;
  };
}

export const getPositions = createPositionCache();
