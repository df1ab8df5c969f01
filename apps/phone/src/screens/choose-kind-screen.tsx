import { ALL_KINDS, KINDS, type Kind } from '@milestones/core/records/kinds';
import { Backdrop } from '@milestones/ui/components/backdrop';
import { Button } from '@milestones/ui/components/button';
import { KindBadge } from '@milestones/ui/components/kind-badge';
import { Row } from '@milestones/ui/components/row';
import { Screen } from '@milestones/ui/components/screen';
import { Section } from '@milestones/ui/components/section';
import { Text } from '@milestones/ui/components/text';
import { useState, type ReactElement } from 'react';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { renderWidget } from '../widgets/android/render';
import { widgetStore } from '../widgets/android/store';

/** Android opens this by itself when the single widget is added or edited. iOS has a picker of its own. */
export default function ChooseKindScreen(widget: WidgetConfigurationScreenProps): ReactElement {
  const [failed, setFailed] = useState(false);

  async function choose(kind: Kind): Promise<void> {
    await widgetStore.saveKind(widget.widgetInfo.widgetId, kind);
    widget.renderWidget(await renderWidget(widget.widgetInfo));
    widget.setResult('ok');
  }

  return (
    <SafeAreaProvider>
      <Backdrop>
        <Screen
          footer={<Button label="Cancel" variant="secondary" onPress={() => widget.setResult('cancel')} />}
        >
          <Section title="Record for this widget">
            {ALL_KINDS.map((kind) => (
              <Row
                key={kind}
                title={KINDS[kind].title}
                leading={<KindBadge kind={kind} />}
                onPress={() => void choose(kind).catch(() => setFailed(true))}
              />
            ))}
          </Section>
          {failed && (
            <Text role="alert" tone="danger">
              Your choice could not be saved. Check that this phone has some free storage.
            </Text>
          )}
        </Screen>
      </Backdrop>
    </SafeAreaProvider>
  );
}
