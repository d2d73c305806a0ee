import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { CONTROL_FONT_SCALE } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SearchIcon, XIcon } from '../../components/icons';
import {
  createThemedStyles,
  FONTS,
  ICON_SIZE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useColors,
} from '../../components/theme';
import type { RecordListStore } from '../../store/storage/recordListStore';
import { useRecordListStore } from '../../store/StoreProvider';

const SEARCH_LABEL = 'Search names and notes';

function isStorageEmpty({ list }: RecordListStore): boolean {
  return list.status === 'ready' && list.searchText === '' && list.summaries.length === 0;
}

export function SearchField(): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const searchText = useRecordListStore((state) => state.searchText);
  const searchRecords = useRecordListStore((state) => state.searchRecords);
  if (useRecordListStore(isStorageEmpty)) return null;

  return (
    <View style={styles.field}>
      <Icon icon={SearchIcon} color="textMuted" />
      <TextInput
        role="searchbox"
        accessibilityLabel={SEARCH_LABEL}
        placeholder={SEARCH_LABEL}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={searchRecords}
        style={styles.input}
      />
      {searchText !== '' && (
        <Button
          label="Clear search"
          variant="link"
          size="small"
          icon={XIcon}
          iconSize={ICON_SIZE}
          isLabelHidden
          onPress={() => searchRecords('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: colors.text,
  },
}));
