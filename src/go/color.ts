import type { Color } from './types';

export const COLORS = ['B', 'W'] as const;

export function getOpponent(color: Color): Color {
  return color === 'B' ? 'W' : 'B';
}

export function formatColor(color: Color): string {
  return color === 'B' ? 'Black' : 'White';
}
