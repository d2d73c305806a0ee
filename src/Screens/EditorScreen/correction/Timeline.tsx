import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../../../components/theme';
import { clampValue } from '../../../go/clampValue';
import type { Move } from '../../../go/types';
import { TimelineEntry } from './TimelineEntry';

/** Odd, so that the cursor's entry is centred. */
const VISIBLE_ENTRY_COUNT = 7;

function getFirstVisibleIndex(cursor: number, entryCount: number): number {
  const centeredIndex = cursor - Math.floor(VISIBLE_ENTRY_COUNT / 2);
  return clampValue(centeredIndex, 0, entryCount - VISIBLE_ENTRY_COUNT);
}

function getEntryKey(_move: Move | null, index: number): string {
  return String(index);
}

interface TimelineProps {
  moves: readonly Move[];
  cursor: number;
}

/**
 * A virtualised list with one entry per cursor value, scrolled to keep the cursor in view. Entries
 * read the cursor from the store, so a step re-renders two of them and not the list.
 */
export const Timeline = memo(function Timeline({ moves, cursor }: TimelineProps): ReactElement {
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

  const getEntryLayout = useCallback(
    (_entries: unknown, index: number) => ({
      index,
      length: entryWidth,
      offset: index * entryWidth,
    }),
    [entryWidth],
  );
  const renderEntry = useCallback<ListRenderItem<Move | null>>(
    ({ item, index }) => <TimelineEntry move={item} moveNumber={index} width={entryWidth} />,
    [entryWidth],
  );

  return (
    <FlatList
      ref={listRef}
      accessibilityLabel="Move timeline"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      data={entries}
      keyExtractor={getEntryKey}
      getItemLayout={getEntryLayout}
      // Removed moves can shorten the list to less than the initial index.
      initialScrollIndex={Math.min(initialIndex, moves.length)}
      initialNumToRender={VISIBLE_ENTRY_COUNT}
      windowSize={2}
      renderItem={renderEntry}
    />
  );
});

const styles = StyleSheet.create({ list: { flexGrow: 0 } });
