import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '../../components/AppText';
import { BOARD_COLORS, RADIUS, SPACING, useColors } from '../../components/theme';
import { getOpponent } from '../../go/color';
import { formatResult, parseWin } from '../../go/result';

/** Shows a result in the winner's colour, or in a neutral colour without a winner. */
export function ResultBadge({ result }: { result: string }): ReactElement {
  const colors = useColors();
  const winner = parseWin(result)?.winner;
  const backgroundColor = winner ? BOARD_COLORS.stone[winner] : colors.surfaceMuted;
  const color = winner ? BOARD_COLORS.stone[getOpponent(winner)] : colors.text;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <ControlText variant="smallStrong" style={{ color }}>
        {winner ? result : formatResult(result)}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: BOARD_COLORS.stoneOutline,
  },
});
