import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ArrowLeftRightIcon, EraserIcon, MoveIcon, RotateCcwIcon } from '../../components/icons';
import { FILL, Row } from '../../components/Row';
import { StoneIcon } from '../../components/StoneIcon';
import { ICON_SIZE, SPACING } from '../../components/theme';
import { ToolBar, ToolButton } from '../../components/ToolBar';
import { formatColor } from '../../go/color';
import { PLACEMENT_OPTIONS } from '../../store/editor/draft';
import { getFirstPlayer } from '../../store/editor/game';
import { useEditorDispatch, useEditorStore } from '../../store/StoreProvider';
import type { ModeControlsProps } from './controlsLayout';

function StonePairIcon(): ReactElement {
  return (
    <View style={styles.stonePair}>
      <StoneIcon color="B" size={ICON_SIZE} />
      <View style={styles.overlappingStone}>
        <StoneIcon color="W" size={ICON_SIZE} />
      </View>
    </View>
  );
}

const OPTION_BUTTONS = {
  bw: { label: 'Black & White', shortLabel: 'Both', icon: <StonePairIcon /> },
  b: { label: 'Black only', shortLabel: 'Black', icon: <StoneIcon color="B" size={ICON_SIZE} /> },
  w: { label: 'White only', shortLabel: 'White', icon: <StoneIcon color="W" size={ICON_SIZE} /> },
  move: { label: 'Move', shortLabel: 'Move', icon: MoveIcon },
  delete: { label: 'Delete', shortLabel: 'Delete', icon: EraserIcon },
};

export function PlacementControls({ isCompact, onReset }: ModeControlsProps): ReactElement {
  const dispatch = useEditorDispatch();
  const selectedOption = useEditorStore(({ draft: { mode } }) =>
    mode.kind === 'placement' ? mode.option : null,
  );
  const firstPlayer = useEditorStore((state) => getFirstPlayer(state.draft.game));
  const hasMoves = useEditorStore((state) => state.draft.game.moves.length > 0);

  const optionButtons = PLACEMENT_OPTIONS.map((option) => {
    const { shortLabel, ...buttonProps } = OPTION_BUTTONS[option];
    return (
      <ToolButton
        key={option}
        shortLabel={isCompact ? shortLabel : undefined}
        isSelected={option === selectedOption}
        onPress={() => dispatch({ type: 'selectPlacementOption', option })}
        style={!isCompact && styles.contentSizedOption}
        {...buttonProps}
      />
    );
  });
  const firstPlayerIcon = <StoneIcon color={firstPlayer} size={ICON_SIZE} />;
  const firstPlayerProps = {
    label: `${formatColor(firstPlayer)} plays first`,
    isDisabled: hasMoves,
    onPress: (): void => dispatch({ type: 'switchFirstPlayer' }),
  };

  if (isCompact) {
    return (
      <Row>
        <ToolBar isCompact style={FILL}>
          {optionButtons}
        </ToolBar>
        <ToolBar isCompact style={styles.compactActions}>
          <ToolButton shortLabel="First" icon={firstPlayerIcon} {...firstPlayerProps} />
          <ToolButton label="Reset" icon={RotateCcwIcon} onPress={onReset} />
        </ToolBar>
      </Row>
    );
  }
  return (
    <>
      <ToolBar>{optionButtons}</ToolBar>
      <Row>
        <Button label="Reset" icon={RotateCcwIcon} onPress={onReset} style={FILL} />
        <Button style={styles.firstPlayer} {...firstPlayerProps}>
          {firstPlayerIcon}
          <ControlText variant="bodyStrong" adjustsFontSizeToFit style={styles.firstPlayerLabel}>
            {firstPlayerProps.label}
          </ControlText>
          <Icon icon={ArrowLeftRightIcon} size={16} />
        </Button>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  stonePair: { flexDirection: 'row' },
  overlappingStone: { marginLeft: -7 },
  contentSizedOption: { flexBasis: 'auto', paddingHorizontal: 2 },
  compactActions: { width: 94 },
  firstPlayer: { maxWidth: '64%', paddingHorizontal: SPACING.md },
  firstPlayerLabel: { flexShrink: 1 },
});
