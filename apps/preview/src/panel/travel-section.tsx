import type { Whereabouts } from '@milestones/test/stand-ins/location';
import { useEffect, useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import type { Phone } from '../phone/phone';
import { NOT_TRACKING } from '../phone/player';
import { CoordinatesForm } from './coordinates-form';
import { Section } from './section';
import { useTask } from './use-task';

interface Destination extends Whereabouts {
  name: string;
  detail: string;
}

const SUGGESTIONS: Destination[] = [
  { name: 'Reykjavík', detail: 'Far north', lat: 64.1466, lon: -21.9426, altitudeM: 15 },
  { name: 'Ushuaia', detail: 'Far south', lat: -54.8019, lon: -68.303, altitudeM: 23 },
  { name: 'Tokyo', detail: 'Far east', lat: 35.6895, lon: 139.6917, altitudeM: 40 },
  { name: 'Mauna Kea', detail: 'West and high', lat: 19.8207, lon: -155.4681, altitudeM: 4207 },
];

/** For a place whose elevation the gazetteer lacks. */
const LOWLAND_M = 100;

async function search(phone: Phone, text: string): Promise<Destination[]> {
  const places = await (await phone.open()).atlas.places.search(text, SUGGESTIONS.length);
  return places.map(({ name, state, country, lat, lon, elevationM }) => ({
    name,
    detail: [state, country].filter(Boolean).join(', '),
    lat,
    lon,
    altitudeM: elevationM ?? LOWLAND_M,
  }));
}

export function TravelSection({ phone }: { phone: Phone }): ReactNode {
  const { position } = useSnapshot(phone.location.state);
  const [text, setText] = useState('');
  const [found, setFound] = useState(SUGGESTIONS);
  const { run, outcome } = useTask();

  useEffect(() => {
    let latest = true;
    if (text) search(phone, text).then((places) => latest && setFound(places), phone.errors.report);
    return () => void (latest = false);
  }, [phone, text]);

  function go(place: Whereabouts, name = `${place.lat}, ${place.lon}`): void {
    // The rest of a journey would join the jump's track, and make a spike of it.
    phone.player.stop();
    run(async () => `Moved to ${name}. ${(await phone.location.jumpTo(place)) ? '' : NOT_TRACKING}`);
  }

  const destinations = text ? found : SUGGESTIONS;
  return (
    <Section
      title="Go somewhere"
      hint={
        position
          ? `The phone is at ${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}.`
          : 'The phone has no GPS signal.'
      }
    >
      <input
        type="search"
        aria-label="Find a destination"
        placeholder="Find a town, summit or airport"
        value={text}
        onChange={({ target }) => setText(target.value)}
      />
      {destinations.length === 0 && <p className="muted">No place has that name.</p>}
      <ul className="list pairs">
        {destinations.map(({ name, detail, ...place }) => (
          <li key={`${name} ${place.lat} ${place.lon}`}>
            <button className="item" onClick={() => go(place, name)}>
              <strong>{name}</strong>
              <span className="muted">{detail}</span>
            </button>
          </li>
        ))}
      </ul>
      {outcome}
      <CoordinatesForm onGo={go}>
        <button type="button" disabled={!position} onClick={phone.location.loseSignal}>
          Lose the signal
        </button>
      </CoordinatesForm>
    </Section>
  );
}
