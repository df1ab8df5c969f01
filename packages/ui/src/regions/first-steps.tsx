import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Button } from '../components/button';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useNav } from '../navigation/routes';

/** What to do about a map with nothing on it yet. */
export function FirstSteps(): ReactElement {
  const navigation = useNav();
  return (
    <Stack gap="md">
      <Text tone="muted" centered>
        The map fills in as you travel. Tap anywhere you have already been, or let your photos say.
      </Text>
      <Button label="Import from photos" icon={Images} onPress={() => navigation.navigate('ImportPhotos')} />
    </Stack>
  );
}
