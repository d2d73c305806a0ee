import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { useBackHandler } from '../../components/useBackHandler';
import { hasPendingEdits } from '../../store/editor/correction';
import type { EditorDraft } from '../../store/editor/draft';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';

const EXIT_ACTIONS = {
  placement: { type: 'endPlacement' },
  scoring: { type: 'resumeGame' },
  correction: { type: 'cancelCorrection' },
} as const;

const SCORING_DIALOG_TEXT = {
  title: 'Leave scoring?',
  message: 'The game resumes, and the stones and points you marked are cleared.',
  cancelLabel: 'Keep scoring',
};

const CORRECTION_DIALOG_TEXT = {
  title: 'Discard your fixes?',
  message: 'The game goes back to how it was before you started correcting.',
  cancelLabel: 'Keep fixing',
};

function hasModeChanges({ game, mode }: EditorDraft): boolean {
  if (mode.kind === 'correction') return hasPendingEdits(game, mode);
  if (mode.kind !== 'scoring') return false;
  return mode.marks.deadStones.length > 0 || mode.marks.excludedPoints.length > 0;
}

/** Makes Android's back button exit the current mode, with a question when that discards work. */
export function BackButtonHandler(): ReactElement {
  const dispatch = useEditorDispatch();
  const modeKind = useEditorStore((state) => state.draft.mode.kind);
  const needsConfirmation = useEditorStore((state) => hasModeChanges(state.draft));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function exitMode(): void {
    setIsDialogOpen(false);
    if (modeKind !== 'playing') dispatch(EXIT_ACTIONS[modeKind]);
  }

  useBackHandler(useIsFocused() && modeKind !== 'playing', () => {
    if (needsConfirmation) setIsDialogOpen(true);
    else exitMode();
  });

  return (
    <ConfirmDialog
      isOpen={isDialogOpen}
      {...(modeKind === 'scoring' ? SCORING_DIALOG_TEXT : CORRECTION_DIALOG_TEXT)}
      confirmLabel="Discard"
      isDestructive
      onConfirm={exitMode}
      onCancel={() => setIsDialogOpen(false)}
    />
  );
}
