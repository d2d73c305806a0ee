import { buildFinalPosition, createPosition, listStones } from './position';
import type { MoveSequence } from './record';
import type { Stone } from './types';

/** Returns the final position as one digit per point (its cell value), in row-major order. */
export function encodeThumbnail({ setup, moves }: MoveSequence): string {
  return buildFinalPosition(setup, moves).grid.join('');
}

export function decodeThumbnail(thumbnail: string): Stone[] {
  return listStones({ ...createPosition([]), grid: Uint8Array.from(thumbnail, Number) });
}
