import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNav } from '../navigation/routes';
import { Button } from './button';
import { Stack } from './stack';

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, flexBasis: 220 } });

/** The two ways to fill an empty screen without travelling. */
export function FirstSteps(): ReactElement {
  const { navigate } = useNav();
  return (
    <Stack row wrap gap="sm">
      <Button
        label="Import from photos"
        icon={Images}
        onPress={() => navigate('ImportPhotos')}
        style={styles.button}
      />
      <Button
        label="Add by search"
        icon={Search}
        variant="secondary"
        onPress={() => navigate('AddPlace')}
        style={styles.button}
      />
    </Stack>
  );
}
