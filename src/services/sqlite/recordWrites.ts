import { countMoves } from '../../go/move';
import type { GameRecord } from '../../go/record';
import { encodeThumbnail } from '../../go/thumbnail';
import { foldCase } from './foldCase';
import type { SqlDatabase, SqlParameters } from './SqlDatabase';

const INSERT_RECORD = `
  INSERT INTO records (
    id, name, komi, status, result, first_player, source, created_at, updated_at,
    move_count, thumbnail, folded_name, folded_notes, notes
  ) VALUES (
    $id, $name, $komi, $status, $result, $firstPlayer, $source, $createdAt, $updatedAt,
    $moveCount, $thumbnail, $foldedName, $foldedNotes, $notes
  )`;

// Each list is bound as one JSON array, so the statement count is independent of its length.
const INSERT_SETUP = `
  INSERT INTO setup_stones (record_id, stone_index, color, x, y)
  SELECT $id, key, value ->> 'color', value ->> 'x', value ->> 'y'
  FROM json_each($setup)`;

const INSERT_MOVES = `
  INSERT INTO moves (record_id, move_number, kind, color, x, y)
  SELECT $id, key + 1, value ->> 'kind', value ->> 'color', value ->> 'x', value ->> 'y'
  FROM json_each($moves)`;

export function upsertRecord(database: SqlDatabase, record: GameRecord): Promise<void> {
  return database.withTransactionAsync(async () => {
    await deleteRecord(database, record.id);
    await database.runAsync(INSERT_RECORD, buildRecordParameters(record));
    await database.runAsync(INSERT_SETUP, { $id: record.id, $setup: JSON.stringify(record.setup) });
    await database.runAsync(INSERT_MOVES, { $id: record.id, $moves: JSON.stringify(record.moves) });
  });
}

/** One atomic statement: the foreign keys cascade to `setup_stones` and `moves`. */
export async function deleteRecord(database: SqlDatabase, id: string): Promise<void> {
  await database.runAsync('DELETE FROM records WHERE id = $id', { $id: id });
}

function buildRecordParameters(record: GameRecord): SqlParameters {
  return {
    $id: record.id,
    $name: record.name,
    $komi: record.komi,
    $status: record.status,
    $result: record.result,
    $firstPlayer: record.firstPlayer,
    $source: record.source,
    $createdAt: record.createdAt,
    $updatedAt: record.updatedAt,
    $moveCount: countMoves(record.moves),
    $thumbnail: encodeThumbnail(record),
    $foldedName: foldCase(record.name),
    $foldedNotes: foldCase(record.notes),
    $notes: record.notes,
  };
}
