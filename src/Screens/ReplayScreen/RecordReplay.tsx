import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { CONTENT_COLUMN, SPACING } from '../../components/theme';
import { useBottomPadding } from '../../components/useBottomPadding';
import type { GameRecord } from '../../go/record';
import { ReplayStoreProvider } from '../../store/replay/ReplayStoreProvider';
import { DetailsForm } from './DetailsForm';
import { LeaveGuard } from './LeaveGuard';
import { QuickSwitch } from './QuickSwitch';
import { RecordTools } from './RecordTools';
import { ReplayBoard } from './ReplayBoard';
import { ReplayControls } from './ReplayControls';
import { ReplayHeader } from './ReplayHeader';

export function RecordReplay({ record }: { record: GameRecord }): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <ReplayStoreProvider record={record}>
      <Screen>
        <ReplayHeader>
          <QuickSwitch />
        </ReplayHeader>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
        >
          <ReplayBoard />
          <View style={styles.controls}>
            <ReplayControls />
            <RecordTools />
            <DetailsForm />
          </View>
        </ScrollView>
        <LeaveGuard />
      </Screen>
    </ReplayStoreProvider>
  );
}

const styles = StyleSheet.create({ controls: { ...CONTENT_COLUMN, gap: SPACING.md } });
