import { InputError } from '@milestones/core/input-error';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Banner } from '../components/banner';
import { Button } from '../components/button';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { Sheet } from '../components/sheet';
import { Text } from '../components/text';
import { useNav } from '../navigation/routes';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useToast } from '../state/overlays';

export function DeleteAllData(): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <Section>
      <Row icon={Trash} tone="danger" title="Delete all data" onPress={() => setAsking(true)} />
      {asking && <DeleteSheet onClose={() => setAsking(false)} />}
    </Section>
  );
}

function DeleteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { settings, sync } = useApp();
  const navigation = useNav();
  const toast = useToast();
  const { account } = sync.state();
  const [refusal, setRefusal] = useState<string | null>(null);

  const erase = useAction(async () => {
    setRefusal(null);
    try {
      const { cloud } = await sync.deleteAllData();
      await settings.update({ onboarded: false });
      toast.show(cloud ? 'All data deleted, here and in the cloud' : 'All data deleted from this device');
    } catch (error) {
      // Whether the data is gone matters too much for a message that fades.
      if (error instanceof InputError) setRefusal(error.message);
      else throw error;
    }
  });

  return (
    <Sheet
      title="Delete all data?"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Save a backup first"
            variant="secondary"
            onPress={() => navigation.navigate('Export')}
          />
          <Button label="Delete everything" variant="danger" busy={erase.busy} onPress={erase.run} />
        </>
      }
    >
      {refusal && <Banner tone="danger" message={refusal} />}
      <Text>
        Every record, visit, trip and note will be erased from this device
        {account ? `, from the cloud copy of ${account.email}, and from your other devices` : ''}. This can’t
        be undone.
      </Text>
      <Text tone="muted">The photos in your library are not touched.</Text>
    </Sheet>
  );
}
