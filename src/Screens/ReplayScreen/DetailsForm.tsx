import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { TrashIcon } from '../../components/icons';
import { RecordFields, type RecordFieldName } from '../../components/RecordFields';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatusText } from '../../components/StatusText';
import { SPACING } from '../../components/theme';
import { RECORD_STATUSES, type RecordDetails } from '../../go/record';
import { formatResult } from '../../go/result';
import { NAME_REQUIRED_MESSAGE } from '../../store/messages/commonMessages';
import { formatDate } from '../../store/messages/dateMessages';
import { STATUS_LABELS } from '../../store/messages/recordMessages';
import { useReplayStore } from '../../store/replay/ReplayStoreProvider';
import { DeleteRecordDialog } from '../DeleteRecordDialog';
import { useAppNavigation } from '../routes';
import { RecordKomiSelect } from './RecordKomiSelect';

const STATUS_SEGMENTS = RECORD_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));

interface DetailsFormProps {
  onFocusChange: (field: RecordFieldName | null) => void;
}

export function DetailsForm({ onFocusChange }: DetailsFormProps): ReactElement {
  const navigation = useAppNavigation();
  const savedRecord = useReplayStore((state) => state.savedRecord);
  const { name, notes, komi, status, result } = useReplayStore((state) => state.editedRecord);
  const wasNameReverted = useReplayStore((state) => state.wasNameReverted);
  const editDetails = useReplayStore((state) => state.editDetails);
  const saveDetails = useReplayStore((state) => state.saveDetails);
  const discardEdits = useReplayStore((state) => state.discardEdits);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  function saveEdits(edits: Partial<RecordDetails>): void {
    editDetails(edits);
    void saveDetails();
  }

  function handleFocusChange(field: RecordFieldName | null): void {
    onFocusChange(field);
    if (field === null) void saveDetails();
  }

  function handleDeleted(): void {
    discardEdits();
    navigation.popTo('Storage');
  }

  return (
    <>
      <StatusText
        headline={result === null ? 'No result recorded' : formatResult(result)}
        detail={formatDate(new Date(savedRecord.updatedAt))}
        style={styles.summary}
      />
      <RecordFields
        name={name}
        notes={notes}
        nameError={wasNameReverted ? `${NAME_REQUIRED_MESSAGE} The last one was kept.` : undefined}
        onChange={editDetails}
        onFocusChange={handleFocusChange}
      />
      <Row>
        <SegmentedControl
          label="Status"
          segments={STATUS_SEGMENTS}
          selectedValue={status}
          onChange={(value) => saveEdits({ status: value })}
        />
        <RecordKomiSelect komi={komi} result={result} onChange={saveEdits} />
      </Row>
      <Button
        label="Delete this record"
        variant="accentSecondary"
        icon={TrashIcon}
        onPress={() => setIsDeleteDialogOpen(true)}
      />
      <DeleteRecordDialog
        record={isDeleteDialogOpen ? savedRecord : null}
        onClose={() => setIsDeleteDialogOpen(false)}
        onDeleted={handleDeleted}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
