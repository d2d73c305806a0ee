import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../../../components/theme';
import type { Move } from '../../../go/types';
import { TimelineEntry } from './TimelineEntry';

/** Odd, so that the cursor's entry is centred. */
const VISIBLE_ENTRY_COUNT = 7;

function getFirstVisibleIndex(cursor: number, entryCount: number): number {
  const centeredIndex = cursor - Math.floor(VISIBLE_ENTRY_COUNT / 2);
  return Math.max(0, Math.min(centeredIndex, entryCount - VISIBLE_ENTRY_COUNT));
}

interface TimelineProps {
  moves: readonly Move[];
  cursor: number;
  conflictMoveNumber: number | undefined;
  isDisabled: boolean;
  onSeek: (cursor: number) => void;
}

/** A virtualised list with one entry per cursor value, scrolled to keep the cursor in view. */
export function Timeline({
  moves,
  cursor,
  conflictMoveNumber,
  isDisabled,
  onSeek,
}: TimelineProps): ReactElement {
  const listWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH) - SPACING.lg * 2;
  const entryWidth = listWidth / VISIBLE_ENTRY_COUNT;
  const entries = useMemo(() => [null, ...moves], [moves]);
  const firstVisibleIndex = getFirstVisibleIndex(cursor, entries.length);
  const [initialIndex] = useState(firstVisibleIndex);

  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Move | null>>(null);
  const previousCursor = useRef(cursor);
  useEffect(() => {
    const distance = Math.abs(cursor - previousCursor.current);
    previousCursor.current = cursor;
    listRef.current?.scrollToOffset({
      offset: firstVisibleIndex * entryWidth,
      // Steps scroll at once, so the list keeps up with a held button. So do distant jumps.
      animated: !isMotionReduced && distance > 1 && distance < VISIBLE_ENTRY_COUNT,
    });
  }, [cursor, firstVisibleIndex, entryWidth, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      aria-label="Move timeline"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      data={entries}
      keyExtractor={(_move, index) => String(index)}
      getItemLayout={(_entries, index) => ({
        index,
        length: entryWidth,
        offset: index * entryWidth,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={VISIBLE_ENTRY_COUNT}
      windowSize={3}
      renderItem={({ item, index }) => (
        <TimelineEntry
          move={item}
          moveNumber={index}
          width={entryWidth}
          isSelected={index === cursor}
          isTruncated={!isDisabled && index > cursor}
          isIllegal={index === conflictMoveNumber}
          isDisabled={isDisabled && index !== cursor}
          onPress={onSeek}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 } });
