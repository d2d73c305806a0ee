import type { GameRecord, MoveSequence } from '../../go/record';
import type { Move, Stone } from '../../go/types';
import type { SqlDatabase } from './SqlDatabase';

type RecordRow = Omit<GameRecord, keyof MoveSequence>;

const SELECT_RECORD = `
  SELECT id, name, notes, komi, status, result, source,
    first_player AS firstPlayer, created_at AS createdAt, updated_at AS updatedAt
  FROM records WHERE id = $id`;

const SELECT_SETUP = `
  SELECT color, x, y FROM setup_stones WHERE record_id = $id ORDER BY stone_index`;

const SELECT_MOVES = `
  SELECT kind, color, x, y FROM moves WHERE record_id = $id ORDER BY move_number`;

export async function selectRecord(database: SqlDatabase, id: string): Promise<GameRecord | null> {
  const parameters = { $id: id };
  const row = await database.getFirstAsync<RecordRow>(SELECT_RECORD, parameters);
  if (row === null) return null;

  const setup = await database.getAllAsync<Stone>(SELECT_SETUP, parameters);
  const moves = await database.getAllAsync<Move>(SELECT_MOVES, parameters);
  return { ...row, setup, moves };
}
