import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Button } from '../components/button';
import { useNav } from '../navigation/routes';
import { IntroPage } from './intro-page';

export function OfferImportScreen(): ReactElement {
  const navigation = useNav();
  return (
    <IntroPage
      icon={Images}
      eyebrow="One last thing"
      title="Bring your past along"
      message="Your photo library can fill in the records and countries of every trip so far."
      promise="You review everything first. Google Timeline and GPS files can be imported from Settings."
    >
      <Button label="Import from photos" onPress={() => navigation.replace('ImportPhotos')} />
      <Button label="Not now" variant="quiet" onPress={navigation.goBack} />
    </IntroPage>
  );
}
