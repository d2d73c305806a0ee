import type { Color } from './types';

export function getOpponent(color: Color): Color {
  return color === 'B' ? 'W' : 'B';
}

export function formatColor(color: Color): string {
  return color === 'B' ? 'Black' : 'White';
}
