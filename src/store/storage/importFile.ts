import type { PickedFile, Services } from '../../services/Services';
import { MAX_FILE_BYTE_COUNT, type ImportError, type ImportWarning } from '../../sgf/importIssues';
import { importSgf } from '../../sgf/importSgf';

export type FileOutcome =
  | { readonly status: 'imported'; readonly warnings: readonly ImportWarning[] }
  | { readonly status: 'rejected'; readonly error: ImportError }
  | { readonly status: 'readFailed' | 'writeFailed' };

/** Reads, parses and stores one file in its own transaction. Never rejects. */
export async function importFile(file: PickedFile, services: Services): Promise<FileOutcome> {
  if (file.byteCount !== null && file.byteCount > MAX_FILE_BYTE_COUNT) {
    return { status: 'rejected', error: { code: 'fileTooLarge', byteCount: file.byteCount } };
  }

  const bytes = await file.readBytes().catch(() => null);
  if (bytes === null) return { status: 'readFailed' };

  const result = importSgf(bytes, file.name);
  if (!result.ok) return { status: 'rejected', error: result.error };

  const timestamp = new Date().toISOString();
  try {
    await services.recordStore.saveRecord({
      ...result.record,
      id: services.createId(),
      source: 'imported',
      createdAt: timestamp,
      updatedAt: timestamp,
    });
  } catch {
    return { status: 'writeFailed' };
  }
  return { status: 'imported', warnings: result.warnings };
}
