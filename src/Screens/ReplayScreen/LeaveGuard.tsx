import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { useBackgroundListener } from '../../components/useBackgroundListener';
import { hasUnsavedEdits } from '../../store/replay/replayStore';
import { useReplayStore } from '../../store/replay/ReplayStoreProvider';
import { useAppNavigation } from '../routes';

/** Saves edited details before the screen closes or the app leaves the foreground. */
export function LeaveGuard(): ReactElement {
  const navigation = useAppNavigation();
  const saveDetails = useReplayStore((state) => state.saveDetails);
  const discardEdits = useReplayStore((state) => state.discardEdits);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useBackgroundListener(saveDetails);
  usePreventRemove(useReplayStore(hasUnsavedEdits), async ({ data }) => {
    if (await saveDetails()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveWithoutSaving(): void {
    discardEdits();
    setBlockedAction(null);
    if (blockedAction !== null) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title="Leave without saving?"
      message="Your changes to this record could not be saved. Stay to try again."
      cancelLabel="Stay"
      confirmLabel="Leave"
      isDestructive
      onConfirm={leaveWithoutSaving}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
