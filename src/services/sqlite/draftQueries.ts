import type { SqlDatabase } from './SqlDatabase';

export async function upsertDraft(database: SqlDatabase, serializedDraft: string): Promise<void> {
  await database.runAsync('INSERT OR REPLACE INTO draft (id, content) VALUES (1, $content)', {
    $content: serializedDraft,
  });
}

export async function selectDraft(database: SqlDatabase): Promise<string | null> {
  const row = await database.getFirstAsync<{ content: string }>('SELECT content FROM draft', {});
  return row?.content ?? null;
}
