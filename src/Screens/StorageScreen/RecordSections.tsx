import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, SectionList, StyleSheet } from 'react-native';

import { AppText, MutedSpan } from '../../components/AppText';
import { CONTENT_COLUMN, SPACING } from '../../components/theme';
import { useBottomPadding } from '../../components/useBottomPadding';
import { RECORD_STATUSES, type RecordStatus } from '../../go/record';
import type { RecordList, RecordSummary } from '../../services/RecordStore';
import { STATUS_LABELS } from '../../store/messages/recordMessages';
import { RecordRow, type RecordRowActions } from './RecordRow';

interface RecordSectionsProps extends RecordRowActions {
  list: RecordList & { searchText: string };
  onEndReached: () => void;
}

export function RecordSections({
  list,
  onEndReached,
  ...rowActions
}: RecordSectionsProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const sections = RECORD_STATUSES.map((status) => ({
    key: status,
    data: list.summaries.filter((record) => record.status === status),
  })).filter(({ data }) => data.length > 0);

  const listRef = useRef<SectionList<RecordSummary, { key: RecordStatus }>>(null);
  const previousSearchText = useRef(list.searchText);
  useEffect(() => {
    if (list.searchText === previousSearchText.current) return;
    previousSearchText.current = list.searchText;
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [list.searchText]);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      contentContainerStyle={[CONTENT_COLUMN, { paddingBottom }]}
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      initialNumToRender={9}
      maxToRenderPerBatch={4}
      windowSize={5}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="controlStrong" style={styles.heading}>
          {STATUS_LABELS[section.key]} <MutedSpan>{list.counts[section.key]}</MutedSpan>
        </AppText>
      )}
      renderItem={({ item, index, section }) => (
        <RecordRow
          record={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          {...rowActions}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingLeft: SPACING.xs },
});
