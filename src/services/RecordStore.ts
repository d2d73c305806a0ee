import type { GameRecord, RecordStatus } from '../go/record';

/** A row of the record list. Reading it loads no moves. */
export interface RecordSummary extends Pick<
  GameRecord,
  'id' | 'name' | 'komi' | 'status' | 'result' | 'updatedAt'
> {
  /** Plays and passes; a resignation is not counted. */
  readonly moveCount: number;
  /** The final position, from `encodeThumbnail`. */
  readonly thumbnail: string;
}

export interface RecordQuery {
  /** Matches a literal substring of the name or the notes, ignoring case. */
  readonly searchText?: string;
  readonly limit?: number;
}

export interface RecordList {
  /** In-progress records, then completed ones, each by `updatedAt` descending. */
  readonly summaries: readonly RecordSummary[];
  /** The number of matching records of each status, regardless of `limit`. */
  readonly counts: Readonly<Record<RecordStatus, number>>;
}

/** Operations run in call order. A rejected write leaves the database unchanged. */
export interface RecordStore {
  listRecords(query?: RecordQuery): Promise<RecordList>;
  getRecord(id: string): Promise<GameRecord | null>;
  /** Inserts `record`, or replaces the record with the same id. */
  saveRecord(record: GameRecord): Promise<void>;
  deleteRecord(id: string): Promise<void>;
  saveDraft(serializedDraft: string): Promise<void>;
  loadDraft(): Promise<string | null>;
}

/** Every operation rejects with this error when a newer release has migrated the database. */
export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion=${schemaVersion} is newer than supportedVersion=${supportedVersion}`);
    this.name = 'UnsupportedSchemaError';
  }
}
