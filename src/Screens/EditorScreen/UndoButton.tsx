import { memo, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { UndoIcon } from '../../components/icons';
import { canUndoChange } from '../../store/editor/editorReducer';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';

export const UndoButton = memo(function UndoButton(): ReactElement | null {
  const dispatch = useEditorDispatch();
  if (!useEditorStore(canUndoChange)) return null;
  return (
    <Button
      label="Undo"
      variant="link"
      size="small"
      icon={UndoIcon}
      onPress={() => dispatch({ type: 'undoChange' })}
    />
  );
});
