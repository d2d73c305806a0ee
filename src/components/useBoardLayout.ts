import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from './useBottomPadding';

/** The heights of the editor's header with the players' row, and of its controls. */
const HEADER_HEIGHTS = { regular: 108, compact: 80 };
const CONTROLS_HEIGHTS = { regular: 254, compact: 178 };
const MIN_BOARD_SIZE = 300;
/** On a tablet, a board at least this large needs nothing to be compact. */
const LARGE_BOARD_SIZE = 440;

interface BoardLayout {
  readonly boardSize: number;
  readonly isHeaderCompact: boolean;
  readonly areControlsCompact: boolean;
}

/**
 * On a short phone the header becomes compact first, then the controls, and only then does the
 * board shrink. The layout depends only on the safe area, so a mode change never moves the board.
 */
export function useBoardLayout(): BoardLayout {
  const frame = useSafeAreaFrame();
  const { top, right, left } = useSafeAreaInsets();
  const width = frame.width - left - right;
  const height = frame.height - top - useBottomPadding();

  const spareHeight = height - Math.min(width, LARGE_BOARD_SIZE) - CONTROLS_HEIGHTS.regular;
  const isHeaderCompact = spareHeight < HEADER_HEIGHTS.regular;
  const areControlsCompact = spareHeight < HEADER_HEIGHTS.compact;
  const freeHeight =
    height -
    HEADER_HEIGHTS[isHeaderCompact ? 'compact' : 'regular'] -
    CONTROLS_HEIGHTS[areControlsCompact ? 'compact' : 'regular'];
  const boardSize = Math.min(width, Math.max(freeHeight, MIN_BOARD_SIZE));
  return { boardSize, isHeaderCompact, areControlsCompact };
}
