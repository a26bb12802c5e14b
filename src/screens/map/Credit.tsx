import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { TARGET } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useAttempt } from '../state/use-attempt';
import { MapText } from './MapText';

const LINKS = {
  '© MapTiler': 'https://www.maptiler.com/copyright/',
  '© OpenStreetMap contributors': 'https://www.openstreetmap.org/copyright',
};

export function Credit(): ReactNode {
  const attempt = useAttempt();
  return (
    <View style={styles.row}>
      {Object.entries(LINKS).map(([label, url]) => (
        <Touchable
          key={url}
          role="link"
          label={label}
          onPress={() => attempt(Linking.openURL(url))}
          style={styles.link}
        >
          <MapText>{label}</MapText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: { minHeight: TARGET, justifyContent: 'flex-end' },
});
