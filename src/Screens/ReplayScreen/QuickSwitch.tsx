import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ChevronDownIcon } from '../../components/icons';
import { Select } from '../../components/Select';
import type { GameRecord } from '../../go/record';
import { useReplayStore } from '../../store/replay/ReplayStoreProvider';
import { useServices, useToast } from '../../store/StoreProvider';
import { useAppNavigation } from '../routes';

export function QuickSwitch(): ReactElement {
  const navigation = useAppNavigation();
  const { recordStore } = useServices();
  const { showError } = useToast();
  const record = useReplayStore((state) => state.savedRecord);
  const saveDetails = useReplayStore((state) => state.saveDetails);
  const [records, setRecords] = useState<readonly Pick<GameRecord, 'id' | 'name'>[]>([record]);

  useEffect(() => {
    recordStore.listRecords().then(
      ({ summaries }) => setRecords(summaries),
      () => showError('Could not load the other records'),
    );
  }, [recordStore, showError]);

  const options = useMemo(
    () =>
      records.map(({ id, name }) => ({ value: id, label: id === record.id ? record.name : name })),
    [records, record.id, record.name],
  );

  async function switchRecord(recordId: string): Promise<void> {
    if (await saveDetails()) navigation.setParams({ recordId });
  }

  return (
    <Select
      label="Switch record"
      options={options}
      selectedValue={record.id}
      onChange={switchRecord}
    >
      <ControlText variant="subtitle" style={styles.name}>
        {record.name}
      </ControlText>
      <Icon icon={ChevronDownIcon} size={18} />
    </Select>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
