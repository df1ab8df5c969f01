import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/text';
import { SPACE } from '../theme/metrics';

const styles = StyleSheet.create({
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, padding: SPACE.xs },
});

/** Holds the place of a photo with neither an original nor a thumbnail here. */
export function MissingPhoto({ color }: { color: string }): ReactElement {
  return (
    <View style={styles.missing}>
      <ImageOff size={24} strokeWidth={1.5} color={color} />
      <Text variant="caption" color={color} centered>
        Not on this device
      </Text>
    </View>
  );
}
