import type { Place, PlaceKind } from '@milestones/atlas/atlas';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Compass from 'lucide-react-native/icons/compass';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Earth from 'lucide-react-native/icons/earth';
import Landmark from 'lucide-react-native/icons/landmark';
import Mountain from 'lucide-react-native/icons/mountain';
import Plane from 'lucide-react-native/icons/plane';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Trees from 'lucide-react-native/icons/trees';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Flag } from '../components/flag';
import { Loaded } from '../components/loaded';
import { Row } from '../components/row';
import { SearchField } from '../components/search-field';
import { Section } from '../components/section';
import { Text } from '../components/text';
import { useRead } from '../state/read';
import { surroundings } from './place-words';

const DEBOUNCE_MS = 300;
const MOST_RESULTS = 12;

const PLACE_KINDS: Record<PlaceKind, { icon: LucideIcon; name?: string }> = {
  town: { icon: Building },
  airport: { icon: Plane, name: 'Airport' },
  country: { icon: Earth, name: 'Country' },
  us_state: { icon: Earth, name: 'State' },
  landmark: { icon: Landmark, name: 'Landmark' },
  park: { icon: Trees, name: 'Park' },
  summit: { icon: Mountain, name: 'Summit' },
  pass: { icon: Mountain, name: 'Pass' },
  cape: { icon: Sailboat, name: 'Cape' },
  extreme: { icon: Compass, name: 'Extreme point' },
  coordinates: { icon: Crosshair, name: 'Coordinates' },
};

interface Props {
  onChoose: (place: Place) => void;
  autoFocus?: boolean;
  /** Shown until something is typed. */
  children?: ReactNode;
}

export function PlaceSearch({ onChoose, autoFocus, children }: Props): ReactElement {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <>
      <SearchField
        label="Search for a place"
        placeholder="Name or coordinates"
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
      />
      {text && query ? <Results query={query} onChoose={onChoose} /> : children}
    </>
  );
}

function Results({ query, onChoose }: { query: string } & Pick<Props, 'onChoose'>): ReactElement {
  const found = useRead(['search', query], (app) => app.atlas.places.search(query, MOST_RESULTS), {
    follows: 'nothing',
    keepPrevious: true,
  });
  return (
    <Loaded read={found}>
      {(places) =>
        places.length === 0 ? (
          <Text role="status" tone="muted">
            No place found. Try the nearest town, or paste coordinates such as 64.15, -21.94.
          </Text>
        ) : (
          <Section>
            {places.map((place) => (
              <Row
                key={`${place.kind} ${place.name} ${place.lat} ${place.lon}`}
                testID="place-result"
                icon={PLACE_KINDS[place.kind].icon}
                title={place.name}
                detail={[PLACE_KINDS[place.kind].name, surroundings(place)].filter(Boolean).join(' · ')}
                trailing={<Flag code={place.countryCode} />}
                onPress={() => onChoose(place)}
              />
            ))}
          </Section>
        )
      }
    </Loaded>
  );
}
