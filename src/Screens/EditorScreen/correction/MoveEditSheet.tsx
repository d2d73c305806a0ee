import type { ReactElement } from 'react';

import { ListPlusIcon, MoveIcon, TrashIcon } from '../../../components/icons';
import { ListCardRow, ListCard } from '../../../components/ListCard';
import type { OverlayState } from '../../../components/overlay/Overlay';
import { Sheet, SheetHeader } from '../../../components/overlay/Sheet';
import { formatMove } from '../../../go/move';
import type { EditorAction } from '../../../store/editor/actions';
import { canInsertMovePair, canRemoveMovePair } from '../../../store/editor/correction';
import type { CorrectionMode } from '../../../store/editor/draft';
import { useEditorDispatch } from '../../../store/StoreProvider';

interface MoveEditSheetProps extends OverlayState {
  mode: CorrectionMode;
}

export function MoveEditSheet({ mode, isOpen, onClose }: MoveEditSheetProps): ReactElement {
  const dispatch = useEditorDispatch();
  const { cursor } = mode;
  const move = mode.pendingMoves[cursor - 1];

  function selectEdit(action: EditorAction): void {
    onClose();
    dispatch(action);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader
        title={move ? `Move ${cursor} · ${formatMove(move)}` : 'Start of the game'}
        description="The rest of the game is kept."
      />
      <ListCard>
        {move && (
          <ListCardRow
            icon={MoveIcon}
            tone="accent"
            title="Change its point"
            description={
              move.kind === 'play' ? 'It was played somewhere else' : 'It was a stone, not a pass'
            }
            onPress={() => selectEdit({ type: 'startReplacement' })}
          />
        )}
        {canInsertMovePair(mode) && (
          <ListCardRow
            icon={ListPlusIcon}
            tone="accent"
            title={move ? 'Insert two moves after it' : 'Insert two moves'}
            description="Add an exchange you missed"
            onPress={() => selectEdit({ type: 'startInsertion' })}
          />
        )}
        {canRemoveMovePair(mode) && (
          <ListCardRow
            icon={TrashIcon}
            tone="accent"
            title={`Remove moves ${cursor} and ${cursor + 1}`}
            description="This exchange was never played"
            onPress={() => selectEdit({ type: 'removeMovePair' })}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
