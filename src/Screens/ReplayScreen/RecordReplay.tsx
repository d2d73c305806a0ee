import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import type { RecordFieldName } from '../../components/RecordFields';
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
  const scrollViewRef = useRef<ScrollView>(null);
  const [isSliding, setIsSliding] = useState(false);
  const [focusedField, setFocusedField] = useState<RecordFieldName | null>(null);

  // iOS reveals only the caret, once, so the notes would grow under the keyboard.
  const revealNotes = useCallback(() => {
    if (focusedField === 'notes') scrollViewRef.current?.scrollToEnd();
  }, [focusedField]);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealNotes);
    return () => subscription.remove();
  }, [revealNotes]);

  return (
    <ReplayStoreProvider record={record}>
      <Screen>
        <ReplayHeader>
          <QuickSwitch />
        </ReplayHeader>
        <ScrollView
          ref={scrollViewRef}
          // On iOS, scrolling would take over a slider drag that drifts vertically.
          scrollEnabled={!isSliding}
          onContentSizeChange={revealNotes}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
        >
          <ReplayBoard />
          <View style={styles.controls}>
            <ReplayControls onSlidingChange={setIsSliding} />
            <RecordTools />
            <DetailsForm onFocusChange={setFocusedField} />
          </View>
        </ScrollView>
        <LeaveGuard />
      </Screen>
    </ReplayStoreProvider>
  );
}

const styles = StyleSheet.create({ controls: { ...CONTENT_COLUMN, gap: SPACING.md } });
