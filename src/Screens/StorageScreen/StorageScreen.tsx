import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { DownloadIcon } from '../../components/icons';
import { Screen, ScreenHeader } from '../../components/Screen';
import { CONTENT_COLUMN, SPACING } from '../../components/theme';
import { useBoardLayout } from '../../components/useBoardLayout';
import type { RecordSummary } from '../../services/RecordStore';
import { useImportStore, useRecordListStore } from '../../store/StoreProvider';
import { DeleteRecordDialog } from '../DeleteRecordDialog';
import type { ScreenProps } from '../routes';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportReportSheet } from './ImportReportSheet';
import { SearchField } from './SearchField';
import { StorageContent } from './StorageContent';

export function StorageScreen({ navigation }: ScreenProps<'Storage'>): ReactElement {
  const { isHeaderCompact } = useBoardLayout();
  const loadRecords = useRecordListStore((state) => state.loadRecords);
  const resetList = useRecordListStore((state) => state.resetList);
  const importFiles = useImportStore((state) => state.importFiles);
  const isImporting = useImportStore((state) => state.isImporting);
  const [recordToDelete, setRecordToDelete] = useState<RecordSummary | null>(null);

  useFocusEffect(useCallback(() => void loadRecords(), [loadRecords]));
  useEffect(() => resetList, [resetList]);

  const openRecord = useCallback(
    (record: RecordSummary) => navigation.navigate('Replay', { recordId: record.id }),
    [navigation],
  );

  return (
    <Screen>
      <ScreenHeader>
        <BackButton label="Editor" onPress={() => navigation.popTo('Editor')} />
        <Button
          label="Import"
          variant="primary"
          size="small"
          icon={DownloadIcon}
          isDisabled={isImporting}
          onPress={importFiles}
        />
      </ScreenHeader>
      <View style={styles.titleArea}>
        <ControlText
          role="heading"
          variant={isHeaderCompact ? 'title' : 'display'}
          style={!isHeaderCompact && styles.largeTitle}
        >
          Storage
        </ControlText>
        <SearchField />
        <ImportProgressCard />
      </View>
      <StorageContent onOpen={openRecord} onDelete={setRecordToDelete} />
      <DeleteRecordDialog record={recordToDelete} onClose={() => setRecordToDelete(null)} />
      <ImportReportSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleArea: { ...CONTENT_COLUMN, paddingVertical: SPACING.xs, gap: SPACING.sm },
  largeTitle: { paddingTop: SPACING.sm, paddingBottom: 2 },
});
