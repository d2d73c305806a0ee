import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { LibraryIcon } from '../../components/icons';
import { ScreenHeader } from '../../components/Screen';
import { useAppNavigation } from '../routes';

export function ReplayHeader({ children }: { children?: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader>
      <BackButton label="Back" onPress={() => navigation.popTo('Editor')} />
      {children}
      <Button
        label="Storage"
        variant="link"
        size="small"
        icon={LibraryIcon}
        isLabelHidden
        onPress={() => navigation.popTo('Storage')}
        style={styles.storageButton}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ storageButton: { justifyContent: 'flex-end' } });
