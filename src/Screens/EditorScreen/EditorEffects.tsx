import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAnnouncement } from '../../components/useAnnouncement';
import { useBackgroundListener } from '../../components/useBackgroundListener';
import { isGameFinished } from '../../store/editor/selectors';
import { getEditorAnnouncement } from '../../store/messages/announcementMessages';
import { useEditorStore, useServices } from '../../store/StoreProvider';

/** Holds the editor's device effects, so that their state re-renders no visible component. */
export function EditorEffects(): null {
  const { keepAwake } = useServices();
  const isFocused = useIsFocused();
  const isFinished = useEditorStore((state) => isGameFinished(state.draft));

  useEffect(() => {
    if (!isFocused || isFinished) return undefined;
    keepAwake.acquireLock();
    return () => keepAwake.releaseLock();
  }, [isFocused, isFinished, keepAwake]);

  useAnnouncement(useEditorStore(getEditorAnnouncement));
  useBackgroundListener(useEditorStore((state) => state.retryAutosave));
  return null;
}
