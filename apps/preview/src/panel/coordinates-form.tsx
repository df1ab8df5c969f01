import type { Whereabouts } from '@milestones/test/stand-ins/location';
import type { ReactNode, SubmitEvent } from 'react';

const FIELDS = [
  { name: 'lat', label: 'Latitude', defaultValue: 40.15, min: -90, max: 90, required: true },
  { name: 'lon', label: 'Longitude', defaultValue: -105, min: -180, max: 180, required: true },
  { name: 'altitudeM', label: 'Altitude (m)', defaultValue: 1600 },
  { name: 'accuracyM', label: 'Accuracy (m)', defaultValue: 10 },
  { name: 'verticalAccuracyM', label: 'Vertical ± (m)', defaultValue: 5 },
] as const;

interface Props {
  onGo(place: Whereabouts): void;
  /** Further buttons. */
  children: ReactNode;
}

export function CoordinatesForm({ onGo, children }: Props): ReactNode {
  function submit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    const form = new FormData(event.currentTarget);
    const read = (name: keyof Whereabouts): number | null => (form.get(name) ? Number(form.get(name)) : null);
    onGo({
      lat: Number(read('lat')),
      lon: Number(read('lon')),
      altitudeM: read('altitudeM'),
      accuracyM: read('accuracyM'),
      verticalAccuracyM: read('verticalAccuracyM'),
    });
  }

  return (
    <form onSubmit={submit}>
      <div className="fields">
        {FIELDS.map(({ label, ...input }) => (
          <label key={label}>
            {label}
            <input type="number" step="any" {...input} />
          </label>
        ))}
      </div>
      <div className="row">
        <button className="primary">Go to coordinates</button>
        {children}
      </div>
    </form>
  );
}
