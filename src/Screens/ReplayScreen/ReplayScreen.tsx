import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ReadFailure } from '../../components/ReadFailure';
import { FILL } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useColors } from '../../components/theme';
import { useRecord } from '../../store/replay/useRecord';
import type { ScreenProps } from '../routes';
import { RecordReplay } from './RecordReplay';
import { ReplayHeader } from './ReplayHeader';

export function ReplayScreen({ navigation, route }: ScreenProps<'Replay'>): ReactElement {
  const colors = useColors();
  const { state, retryLoad } = useRecord(route.params.recordId);

  useEffect(() => {
    if (state.status === 'missing') navigation.popTo('Storage');
  }, [state.status, navigation]);

  if (state.status === 'ready') return <RecordReplay key={state.record.id} record={state.record} />;
  return (
    <Screen>
      <ReplayHeader />
      {state.status === 'failed' ? (
        <ReadFailure title="Could not open this record" onRetry={retryLoad} />
      ) : (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading record"
          color={colors.primary}
          style={FILL}
        />
      )}
    </Screen>
  );
}
