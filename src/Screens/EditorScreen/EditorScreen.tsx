import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { useBoardLayout } from '../../components/useBoardLayout';
import { useEditorStore } from '../../store/StoreProvider';
import type { ScreenProps } from '../routes';
import { DraftLoadFailure } from './DraftLoadFailure';
import { EditorBoard } from './EditorBoard';
import { EditorControls } from './EditorControls';
import { EditorEffects } from './EditorEffects';
import { EditorHeader } from './EditorHeader';
import { EditorPlayers } from './EditorPlayers';
import { SaveSheet } from './SaveSheet';

export function EditorScreen({ navigation }: ScreenProps<'Editor'>): ReactElement | null {
  const loadStatus = useEditorStore((state) => state.loadStatus);
  const { boardSize, isHeaderCompact, areControlsCompact } = useBoardLayout();
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);

  function openStorage(): void {
    navigation.navigate('Storage');
  }

  if (loadStatus === 'loading') return null;
  if (loadStatus !== 'ready') {
    return <DraftLoadFailure error={loadStatus} onOpenStorage={openStorage} />;
  }
  return (
    <Screen>
      <EditorHeader onOpenStorage={openStorage} onSave={() => setIsSaveSheetOpen(true)} />
      <EditorPlayers isCompact={isHeaderCompact} />
      <EditorBoard size={boardSize} />
      <EditorControls isCompact={areControlsCompact} />
      <SaveSheet isOpen={isSaveSheetOpen} onClose={() => setIsSaveSheetOpen(false)} />
      <EditorEffects />
    </Screen>
  );
}
