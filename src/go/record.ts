import type { Color, Move, Stone } from './types';

export const MAX_MOVE_COUNT = 1000;
/** Text limits count UTF-16 code units, as the `maxLength` of a text input does. */
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 5000;

export const KOMI_VALUES = [5.5, 6.5, 7.5] as const;
export type Komi = (typeof KOMI_VALUES)[number];
export const DEFAULT_KOMI: Komi = 6.5;

export const RECORD_STATUSES = ['in_progress', 'completed'] as const;
export type RecordStatus = (typeof RECORD_STATUSES)[number];

export interface MoveSequence {
  readonly setup: readonly Stone[];
  readonly moves: readonly Move[];
}

/** The fields of a record that can change without changing its moves. */
export interface RecordDetails {
  readonly name: string;
  readonly notes: string;
  readonly komi: Komi;
  readonly status: RecordStatus;
  /** SGF form, such as `W+R` or `B+2.5`. */
  readonly result: string | null;
}

/** The part of a record that an SGF file carries. */
export interface RecordContent extends MoveSequence, RecordDetails {
  readonly firstPlayer: Color;
}

export interface GameRecord extends RecordContent {
  readonly id: string;
  readonly source: 'created' | 'imported';
  /** ISO 8601 in UTC. */
  readonly createdAt: string;
  /** ISO 8601 in UTC. */
  readonly updatedAt: string;
}
