import { memo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText, ControlText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TrashIcon } from '../../components/icons';
import { FILL } from '../../components/Row';
import { createThemedStyles, RADIUS, SPACING } from '../../components/theme';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { formatResult } from '../../go/result';
import type { RecordSummary } from '../../services/RecordStore';
import { formatCount } from '../../store/messages/commonMessages';
import { formatRelativeDate } from '../../store/messages/dateMessages';
import { ResultBadge } from './ResultBadge';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export interface RecordRowActions {
  onOpen: (record: RecordSummary) => void;
  onDelete: (record: RecordSummary) => void;
}

interface RecordRowProps extends RecordRowActions {
  record: RecordSummary;
  isFirst: boolean;
  isLast: boolean;
}

export const RecordRow = memo(function RecordRow({
  record,
  isFirst,
  isLast,
  onOpen,
  onDelete,
}: RecordRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const moveCountText = formatCount(record.moveCount, 'move');
  const dateText = formatRelativeDate(new Date(record.updatedAt), new Date());
  const resultText = record.result && formatResult(record.result);

  function handlePress(): void {
    if (!isSwiped) onOpen(record);
  }

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete(record);
  }

  function renderDeleteAction(): ReactElement {
    return (
      <View aria-hidden={!isSwiped} style={styles.deleteAction}>
        <Touchable
          label={`Delete ${record.name}`}
          onPress={handleDelete}
          style={styles.deleteButton}
        >
          <Icon icon={TrashIcon} color="onAccent" />
          <ControlText variant="smallStrong" color="onAccent">
            Delete
          </ControlText>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <Touchable
          label={[record.name, moveCountText, resultText, dateText].filter(Boolean).join(', ')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleDelete}
          onPress={handlePress}
          style={styles.row}
          pressedStyle={styles.pressedRow}
        >
          <Thumbnail value={record.thumbnail} />
          <View style={FILL}>
            <AppText variant="labelStrong" numberOfLines={2}>
              {record.name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {moveCountText} · {dateText}
            </AppText>
          </View>
          {record.result !== null && <ResultBadge result={record.result} />}
        </Touchable>
      </Swipeable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, overflow: 'hidden' },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastFrame: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  pressedRow: { backgroundColor: colors.surfaceMuted },
  deleteAction: { width: 88, backgroundColor: colors.accent },
  deleteButton: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
}));
