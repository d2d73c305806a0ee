import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatColor } from '../go/color';
import type { Color } from '../go/types';
import { ControlText, PanelText } from './AppText';
import { StoneIcon } from './StoneIcon';
import { CONTENT_COLUMN, createThemedStyles, RADIUS, SPACING, type ColorToken } from './theme';

interface PlayerCardProps {
  color: Color;
  captureCount: number;
  isToPlay: boolean;
  isCompact: boolean;
}

const PlayerCard = memo(function PlayerCard({
  color,
  captureCount,
  isToPlay,
  isCompact,
}: PlayerCardProps): ReactElement {
  const styles = useStyles();
  const name = formatColor(color);
  return (
    <View
      accessible
      aria-label={`${name} captures ${captureCount}`}
      aria-selected={isToPlay}
      style={[
        styles.card,
        isCompact && styles.compactCard,
        color === 'W' && styles.mirroredCard,
        isToPlay && styles.activeCard,
      ]}
    >
      <StoneIcon color={color} size={isCompact ? 16 : 26} />
      <View style={[styles.texts, color === 'W' && styles.mirroredTexts]}>
        {!isCompact && <ControlText variant="labelStrong">{name}</ControlText>}
        <ControlText variant="caption" color="textMuted" isTabular adjustsFontSizeToFit>
          captures {captureCount}
        </ControlText>
      </View>
    </View>
  );
});

interface PlayersRowProps {
  blackCaptures: number;
  whiteCaptures: number;
  colorToPlay: Color | null;
  moveNumber: number;
  /** Displayed after the move number, as in "84 of 87". */
  moveCount?: number;
  moveNumberColor?: ColorToken;
  isCompact: boolean;
}

export function PlayersRow({
  blackCaptures,
  whiteCaptures,
  colorToPlay,
  moveNumber,
  moveCount,
  moveNumberColor,
  isCompact,
}: PlayersRowProps): ReactElement {
  const styles = useStyles();
  const totalText = moveCount === undefined ? '' : ` of ${moveCount}`;
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <PlayerCard
        color="B"
        captureCount={blackCaptures}
        isToPlay={colorToPlay === 'B'}
        isCompact={isCompact}
      />
      <View
        accessible
        aria-label={`Move ${moveNumber}${totalText}`}
        style={[styles.counter, isCompact && styles.compactCounter]}
      >
        {!(isCompact && totalText !== '') && (
          <ControlText variant="small" color="textMuted">
            Move
          </ControlText>
        )}
        <ControlText
          variant={isCompact || moveNumber > 999 ? 'labelStrong' : 'counter'}
          color={moveNumberColor}
          isTabular
        >
          {moveNumber}
          {totalText !== '' && (
            <PanelText variant="caption" color="textMuted">
              {totalText}
            </PanelText>
          )}
        </ControlText>
      </View>
      <PlayerCard
        color="W"
        captureCount={whiteCaptures}
        isToPlay={colorToPlay === 'W'}
        isCompact={isCompact}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
  },
  compactRow: { paddingVertical: SPACING.xs },
  card: {
    flex: 1,
    maxWidth: 160,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compactCard: {
    minHeight: 28,
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADIUS.button,
  },
  mirroredCard: { flexDirection: 'row-reverse' },
  activeCard: { borderColor: colors.primary, backgroundColor: colors.surface },
  texts: { flexShrink: 1, marginRight: -SPACING.xs },
  mirroredTexts: { alignItems: 'flex-end', marginRight: 0, marginLeft: -SPACING.xs },
  counter: { minWidth: 96, alignItems: 'center', paddingHorizontal: 2 },
  compactCounter: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
