import type { Move, Point, Stone } from '../../go/types';

export interface NumberMarker extends Stone {
  readonly kind: 'number';
  readonly number: number;
  /**
   * `plain` and `ringed` label a stone of the position. `dashed` is a translucent stone that is
   * not in the position, and `alert` is a red disc.
   */
  readonly variant: 'plain' | 'ringed' | 'dashed' | 'alert';
}

export type BoardMarker =
  | NumberMarker
  | (Stone & { readonly kind: 'dot' | 'fadedStone' })
  | (Point & { readonly kind: 'ring' | 'cross' });

export interface TerritoryMarks {
  readonly stones: readonly Stone[];
  readonly isFaint: boolean;
}

export function createLastMoveMarkers(lastMove: Move | undefined): BoardMarker[] {
  return lastMove?.kind === 'play' ? [{ ...lastMove, kind: 'dot' }] : [];
}
