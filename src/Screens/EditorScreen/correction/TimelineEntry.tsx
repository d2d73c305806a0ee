import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ControlText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ChevronFirstIcon, FlagIcon } from '../../../components/icons';
import { StoneIcon } from '../../../components/StoneIcon';
import {
  BOARD_COLORS,
  createThemedStyles,
  RADIUS,
  type ColorToken,
} from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { getOpponent } from '../../../go/color';
import { formatMoveTarget } from '../../../go/move';
import type { Move } from '../../../go/types';
import { findConflict } from '../../../store/editor/correction';
import type { EditorDraft } from '../../../store/editor/draft';
import { formatMoveAnnouncement } from '../../../store/messages/commonMessages';
import { useEditorDispatch, useEditorStore } from '../../../store/StoreProvider';

const STONE_SIZE = 28;
/** Indexed by digit count minus one. */
const NUMBER_FONT_SIZES = [12, 12, 11, 9];

interface EntryStoneProps {
  /** Null for the position before the first move. */
  move: Move | null;
  moveNumber: number;
}

const EntryStone = memo(function EntryStone({ move, moveNumber }: EntryStoneProps): ReactElement {
  const styles = useStyles();
  if (move === null) return <Icon icon={ChevronFirstIcon} color="textMuted" />;

  const color = BOARD_COLORS.stone[getOpponent(move.color)];
  const fontSize = NUMBER_FONT_SIZES[String(moveNumber).length - 1];
  return (
    <>
      <StoneIcon color={move.color} size={STONE_SIZE} />
      <View style={styles.stoneLabel}>
        {move.kind === 'resign' ? (
          <FlagIcon size={14} color={color} />
        ) : (
          <ControlText variant="smallStrong" maxFontScale={1} style={{ color, fontSize }}>
            {moveNumber}
          </ControlText>
        )}
      </View>
    </>
  );
});

interface TimelineEntryProps extends EntryStoneProps {
  width: number;
}

interface EntryState {
  isSelected?: boolean;
  isTruncated?: boolean;
  isIllegal?: boolean;
  isDisabled?: boolean;
}

function getEntryState({ game, mode }: EditorDraft, moveNumber: number): EntryState {
  if (mode.kind !== 'correction') return {};
  const canSeek = mode.pointRequest === null;
  return {
    isSelected: moveNumber === mode.cursor,
    isTruncated: canSeek && moveNumber > mode.cursor,
    isIllegal: moveNumber === findConflict(game, mode.pendingMoves)?.moveNumber,
    isDisabled: !canSeek && moveNumber !== mode.cursor,
  };
}

function getCaptionColor({ isIllegal, isTruncated }: EntryState): ColorToken {
  if (isIllegal) return 'onAccent';
  return isTruncated ? 'accent' : 'textMuted';
}

export const TimelineEntry = memo(function TimelineEntry({
  move,
  moveNumber,
  width,
}: TimelineEntryProps): ReactElement {
  const styles = useStyles();
  const dispatch = useEditorDispatch();
  const entryState = useEditorStore(useShallow(({ draft }) => getEntryState(draft, moveNumber)));
  const { isSelected, isTruncated, isIllegal, isDisabled } = entryState;
  const label = formatMoveAnnouncement(move ?? undefined, moveNumber);
  return (
    <Touchable
      label={isIllegal ? `${label}, illegal` : label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={() => dispatch({ type: 'seekCursor', cursor: moveNumber })}
      style={[styles.entry, { width }, isSelected && styles.selected, isIllegal && styles.illegal]}
    >
      <View style={[styles.stone, isTruncated && !isIllegal && styles.truncatedStone]}>
        <EntryStone move={move} moveNumber={moveNumber} />
      </View>
      <ControlText
        variant="small"
        color={getCaptionColor(entryState)}
        adjustsFontSizeToFit
        style={isTruncated && styles.truncatedCaption}
      >
        {move === null ? 'Start' : formatMoveTarget(move)}
      </ControlText>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  entry: {
    alignItems: 'center',
    paddingTop: 3,
    paddingBottom: 2,
    gap: 1,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surface },
  illegal: { backgroundColor: colors.accent },
  stone: { width: STONE_SIZE, height: STONE_SIZE, alignItems: 'center', justifyContent: 'center' },
  stoneLabel: { position: 'absolute' },
  truncatedStone: { opacity: 0.66 },
  truncatedCaption: { textDecorationLine: 'line-through' },
}));
