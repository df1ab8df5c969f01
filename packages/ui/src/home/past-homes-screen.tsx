import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { Loaded } from '../components/loaded';
import { Row } from '../components/row';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { useNav } from '../navigation/routes';
import { useFormat } from '../state/format';
import { useRead } from '../state/read';

export function PastHomesScreen(): ReactElement {
  const { navigate } = useNav();
  const format = useFormat();
  const pastHomes = useRead(['past-homes'], (app) => app.settings.pastHomes(), { follows: 'facts' });
  return (
    <Screen
      title="Past homes"
      footer={<Button label="Add a past home" icon={Plus} onPress={() => navigate('PastHome')} />}
    >
      <Loaded read={pastHomes}>
        {(homes) =>
          homes.length === 0 ? (
            <EmptyState
              icon={House}
              title="Lived somewhere else?"
              message="Add where you used to live, so that your years there aren’t taken for one long trip."
            />
          ) : (
            <Section note="Trips are measured from the home you had at the time. Records are measured from today’s.">
              {homes.map((home) => (
                <Row
                  key={home.id}
                  icon={House}
                  title={home.label}
                  detail={`Until ${format.date(home.until)}`}
                  onPress={() => navigate('PastHome', { home })}
                />
              ))}
            </Section>
          )
        }
      </Loaded>
    </Screen>
  );
}
