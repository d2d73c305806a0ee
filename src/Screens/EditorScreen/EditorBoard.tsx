import { memo, useCallback, useMemo, type ReactElement } from 'react';

import { Board } from '../../components/Board/Board';
import type { Point } from '../../go/types';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';
import { acceptsPoints, buildBoardContent, getPreviewColor } from './boardContent';

export const EditorBoard = memo(function EditorBoard({ size }: { size: number }): ReactElement {
  const dispatch = useEditorDispatch();
  const game = useEditorStore((state) => state.draft.game);
  const mode = useEditorStore((state) => state.draft.mode);
  const setPreviewPoint = useEditorStore((state) => state.setPreviewPoint);

  const content = useMemo(() => buildBoardContent(game, mode), [game, mode]);
  const handlePointPress = useCallback(
    (point: Point) => dispatch({ type: 'pressPoint', point }),
    [dispatch],
  );
  const input = {
    previewColor: getPreviewColor(game, mode),
    onPointPress: handlePointPress,
    onMagnifiedPointChange: setPreviewPoint,
  };

  return <Board size={size} input={acceptsPoints(game, mode) ? input : undefined} {...content} />;
});
