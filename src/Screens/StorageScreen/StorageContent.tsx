import { memo, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DownloadIcon, SearchXIcon } from '../../components/icons';
import { ReadFailure } from '../../components/ReadFailure';
import { useImportStore, useRecordListStore } from '../../store/StoreProvider';
import { LoadingRows } from './LoadingRows';
import type { RecordRowActions } from './RecordRow';
import { RecordSections } from './RecordSections';

export const StorageContent = memo(function StorageContent(
  rowActions: RecordRowActions,
): ReactElement {
  const list = useRecordListStore((state) => state.list);
  const loadRecords = useRecordListStore((state) => state.loadRecords);
  const loadMoreRecords = useRecordListStore((state) => state.loadMoreRecords);
  const searchRecords = useRecordListStore((state) => state.searchRecords);
  const importFiles = useImportStore((state) => state.importFiles);
  const isImporting = useImportStore((state) => state.progress !== null);

  if (list.status === 'loading') return <LoadingRows />;
  if (list.status === 'failed') {
    return <ReadFailure title="Could not load your records" onRetry={loadRecords} />;
  }
  if (list.summaries.length > 0) {
    return <RecordSections list={list} onEndReached={loadMoreRecords} {...rowActions} />;
  }
  if (isImporting) return <LoadingRows />;
  if (list.searchText !== '') {
    return (
      <EmptyState
        icon={SearchXIcon}
        title="No matches"
        description={`No name or notes contain “${list.searchText}”.`}
      >
        <Button label="Show all records" onPress={() => searchRecords('')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="No records yet." description="Save a game or import an SGF file.">
      <Button label="Import SGF files" icon={DownloadIcon} onPress={importFiles} />
    </EmptyState>
  );
});
