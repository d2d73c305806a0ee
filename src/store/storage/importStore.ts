import { createStore, type StoreApi } from 'zustand';

import type { PickedFile, Services } from '../../services/Services';
import { formatCount, READ_FAILED_MESSAGE } from '../messages/commonMessages';
import type { ToastActions } from '../toastStore';
import { importFile, type FileOutcome } from './importFile';

interface ImportProgress {
  readonly fileNumber: number;
  readonly fileCount: number;
  readonly fileName: string;
}

interface ImportReportEntry {
  readonly fileName: string;
  readonly outcome: FileOutcome;
}

interface ImportReport {
  readonly fileCount: number;
  readonly importedCount: number;
  /** The files that failed, then the files with warnings. */
  readonly entries: readonly ImportReportEntry[];
}

export interface ImportStore {
  /** True from opening the picker until the last file is stored. */
  readonly isImporting: boolean;
  readonly progress: ImportProgress | null;
  readonly report: ImportReport | null;
  importFiles(): Promise<void>;
  dismissReport(): void;
}

/** Lets pending touches and renders run between two files. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function buildReport(entries: readonly ImportReportEntry[]): ImportReport {
  const failures = entries.filter(({ outcome }) => outcome.status !== 'imported');
  const warnings = entries.filter(
    ({ outcome }) => outcome.status === 'imported' && outcome.warnings.length > 0,
  );
  return {
    fileCount: entries.length,
    importedCount: entries.length - failures.length,
    entries: [...failures, ...warnings],
  };
}

export function createImportStore(
  services: Services,
  toast: ToastActions,
  onFilesImported: () => void,
): StoreApi<ImportStore> {
  return createStore<ImportStore>()((set, get) => {
    async function importPickedFiles(files: readonly PickedFile[]): Promise<void> {
      const entries: ImportReportEntry[] = [];
      for (const [index, file] of files.entries()) {
        set({ progress: { fileNumber: index + 1, fileCount: files.length, fileName: file.name } });
        await yieldToEventLoop();
        entries.push({ fileName: file.name, outcome: await importFile(file, services) });
      }
      onFilesImported();

      const report = buildReport(entries);
      if (report.entries.length > 0) set({ report });
      else toast.showSuccess(`Imported ${formatCount(report.importedCount, 'record')}`);
    }

    return {
      isImporting: false,
      progress: null,
      report: null,

      async importFiles() {
        if (get().isImporting) return;
        set({ isImporting: true });
        try {
          const files = await services.files.pickFiles();
          if (files.length > 0) await importPickedFiles(files);
        } catch {
          toast.showError(READ_FAILED_MESSAGE);
        }
        set({ isImporting: false, progress: null });
      },

      dismissReport: () => set({ report: null }),
    };
  });
}
