import type { ReactElement } from 'react';
import { Button } from '../components/button';
import { Loaded } from '../components/loaded';
import { Row } from '../components/row';
import { Section } from '../components/section';
import { Sheet } from '../components/sheet';
import { Text } from '../components/text';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';

export function RefusedSheet({ count, onClose }: { count: number; onClose: () => void }): ReactElement {
  const { sync } = useApp();
  const format = useFormat();
  const refused = useRead(['refused', count], () => sync.refusedRows());
  const retry = useAction(() => sync.retryRefused().then(onClose));
  return (
    <Sheet
      title="Not in the cloud"
      onClose={onClose}
      footer={<Button label="Try again" busy={retry.busy} onPress={retry.run} />}
    >
      <Text>
        The server would not take these changes. They stay on this device, and everything else still syncs. If
        the server is your own, it may need an update.
      </Text>
      <Loaded read={refused}>
        {(rows) => (
          <Section note={count > rows.length ? `And ${format.number(count - rows.length)} more.` : undefined}>
            {rows.map(({ key, subject, reason }) => (
              <Row key={key} title={subject} detail={reason} />
            ))}
          </Section>
        )}
      </Loaded>
    </Sheet>
  );
}
