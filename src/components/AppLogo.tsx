import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export function AppLogo(): ReactElement {
  return <Image aria-hidden source={require('../../assets/logo.png')} style={styles.logo} />;
}

const styles = StyleSheet.create({ logo: { width: 112, height: 112, borderRadius: 25 } });
