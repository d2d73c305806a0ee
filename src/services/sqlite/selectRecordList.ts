import type { RecordList, RecordQuery, RecordSummary } from '../RecordStore';
import { foldCase } from './foldCase';
import { selectSingleRow, type SqlDatabase } from './SqlDatabase';

interface MatchesRow {
  readonly inProgressCount: number;
  readonly completedCount: number;
  /** A JSON array of the `save_order` of every matching record, in list order. */
  readonly sortedKeys: string;
}

const NO_LIMIT = -1;

// In descending order, 'in_progress' precedes 'completed'.
const SELECT_ALL_MATCHES = `
  SELECT
    count(*) FILTER (WHERE status = 'in_progress') AS inProgressCount,
    count(*) FILTER (WHERE status = 'completed') AS completedCount,
    json_group_array(
      save_order ORDER BY status DESC, updated_at DESC, save_order DESC
    ) AS sortedKeys
  FROM records`;

// Unlike LIKE, instr() has no wildcard or escape characters.
const SELECT_SEARCH_MATCHES = `${SELECT_ALL_MATCHES}
  WHERE instr(folded_name, $foldedText) > 0 OR instr(folded_notes, $foldedText) > 0`;

const SELECT_SUMMARIES = `
  SELECT id, name, komi, status, result, thumbnail,
    updated_at AS updatedAt, move_count AS moveCount
  FROM (SELECT key, value FROM json_each($sortedKeys) ORDER BY key LIMIT $limit) AS page
  JOIN records ON save_order = page.value
  ORDER BY page.key`;

/** Scans the records once for both the counts and the order, then reads `limit` summaries. */
export async function selectRecordList(
  database: SqlDatabase,
  { searchText = '', limit = NO_LIMIT }: RecordQuery = {},
): Promise<RecordList> {
  const { inProgressCount, completedCount, sortedKeys } = await selectMatches(database, searchText);
  const summaries = await database.getAllAsync<RecordSummary>(SELECT_SUMMARIES, {
    $sortedKeys: sortedKeys,
    $limit: limit,
  });
  return { summaries, counts: { in_progress: inProgressCount, completed: completedCount } };
}

function selectMatches(database: SqlDatabase, searchText: string): Promise<MatchesRow> {
  // Without a WHERE clause, the query reads only the records_list_order index.
  if (searchText === '') return selectSingleRow(database, SELECT_ALL_MATCHES);
  return selectSingleRow(database, SELECT_SEARCH_MATCHES, { $foldedText: foldCase(searchText) });
}
