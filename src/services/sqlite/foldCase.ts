/**
 * Maps strings that differ only in case or Unicode composition to the same string. SQLite's own
 * `lower()` and `LIKE` fold ASCII only. The result is upper case because the lower case of Σ
 * depends on its position in the word.
 *
 * Results are stored in `records.folded_name` and `records.folded_notes`, so a change here must
 * also rewrite those columns.
 */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().normalize('NFC');
}
