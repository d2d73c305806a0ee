import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from './useBottomPadding';

/** The height of the editor's header, players' row and controls in each layout. */
const REGULAR_CONTROLS_HEIGHT = 362;
const COMPACT_CONTROLS_HEIGHT = 258;
const MIN_BOARD_SIZE = 300;
/** On a tablet, a board at least this large needs no compact controls. */
const LARGE_BOARD_SIZE = 440;

export interface BoardLayout {
  readonly boardSize: number;
  readonly isCompact: boolean;
}

/** The controls become compact before the board shrinks below the screen's width. */
export function calculateBoardLayout(width: number, height: number): BoardLayout {
  const isCompact = height - REGULAR_CONTROLS_HEIGHT < Math.min(width, LARGE_BOARD_SIZE);
  const freeHeight = height - (isCompact ? COMPACT_CONTROLS_HEIGHT : REGULAR_CONTROLS_HEIGHT);
  return { isCompact, boardSize: Math.min(width, Math.max(freeHeight, MIN_BOARD_SIZE)) };
}

/** Depends only on the safe area, so the board keeps its size when the controls change. */
export function useBoardLayout(): BoardLayout {
  const { width, height } = useSafeAreaFrame();
  const { top, right, left } = useSafeAreaInsets();
  const bottom = useBottomPadding();
  return calculateBoardLayout(width - left - right, height - top - bottom);
}
