import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PanelText } from '../../components/AppText';
import { FILL } from '../../components/Row';
import { StoneIcon } from '../../components/StoneIcon';
import { createThemedStyles, getSurfaceStyle, RADIUS, SPACING } from '../../components/theme';
import { formatColor } from '../../go/color';
import { formatResult } from '../../go/result';
import type { Color } from '../../go/types';
import type { ScoringMode } from '../../store/editor/draft';
import type { EditorGame } from '../../store/editor/game';
import { getScore, getScoringResult } from '../../store/editor/selectors';
import { formatCount } from '../../store/messages/commonMessages';
import { UndoButton } from './UndoButton';

interface ScoreRowProps {
  color: Color;
  sum: string;
  total: number;
  isCompact: boolean;
}

function ScoreRow({ color, sum, total, isCompact }: ScoreRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${formatColor(color)}: ${sum} = ${total}`} style={styles.row}>
      <StoneIcon color={color} size={isCompact ? 12 : 14} />
      <PanelText variant={isCompact ? 'small' : 'caption'} color="textMuted" style={FILL}>
        {sum}
      </PanelText>
      <PanelText variant={isCompact ? 'smallStrong' : 'labelStrong'} isTabular>
        {total}
      </PanelText>
    </View>
  );
}

function formatSum(territory: number, captureCount: number): string {
  return `${territory} territory + ${formatCount(captureCount, 'capture')}`;
}

interface TallyBannerProps {
  game: EditorGame;
  mode: ScoringMode;
  isCompact: boolean;
}

export function TallyBanner({ game, mode, isCompact }: TallyBannerProps): ReactElement {
  const styles = useStyles();
  const score = getScore(game, mode);
  const blackSum = formatSum(score.blackTerritory, score.blackCaptures);
  const whiteSum = `${formatSum(score.whiteTerritory, score.whiteCaptures)} + ${game.komi} komi`;
  return (
    <View style={[styles.card, isCompact ? styles.compactTally : styles.tally]}>
      <PanelText variant={isCompact ? 'subtitle' : 'title'}>
        {formatResult(getScoringResult(game, mode))}
      </PanelText>
      <ScoreRow color="B" sum={blackSum} total={score.blackTotal} isCompact={isCompact} />
      <ScoreRow color="W" sum={whiteSum} total={score.whiteTotal} isCompact={isCompact} />
    </View>
  );
}

export function ResignationBanner({ result }: { result: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.row, styles.resignation]}>
      <PanelText variant="subtitle" style={FILL}>
        {formatResult(result)}
      </PanelText>
      <UndoButton />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getSurfaceStyle(colors, RADIUS.button), paddingHorizontal: SPACING.lg },
  tally: { paddingVertical: 10, gap: 1 },
  compactTally: { paddingTop: 1, paddingBottom: 5 },
  resignation: { minHeight: 50 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
