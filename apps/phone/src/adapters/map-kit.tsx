import type { Position } from '@milestones/atlas/distance';
import type { NativeMapProps } from '@milestones/ui/map/map-view';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import MapView, { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';
import { toOverlays } from './map-kit-overlays';

const toLatLng = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });
const toPosition = ({ latitude, longitude }: LatLng): Position => ({ lat: latitude, lon: longitude });

/** Apple's map. For iOS only: on Android the library draws with Google Maps, and crashes without a key for it. */
export function MapKit(props: NativeMapProps): ReactElement {
  const { size, opening, scheme, label, areas, lines, markers, onPress, onRest } = props;
  const overlays = useMemo(() => toOverlays(areas), [areas]);
  return (
    <MapView
      aria-label={label}
      style={size}
      initialRegion={{
        ...toLatLng(opening),
        latitudeDelta: opening.latSpan,
        longitudeDelta: opening.lonSpan,
      }}
      mapType={areas.length > 0 ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      // A polygon's own taps ignore its holes, so that one on Lesotho would be South Africa's too.
      onPress={({ nativeEvent }) => onPress(toPosition(nativeEvent.coordinate))}
      onRegionChangeComplete={(region) =>
        onRest({ ...toPosition(region), latSpan: region.latitudeDelta, lonSpan: region.longitudeDelta })
      }
    >
      {overlays.map(({ key, area, coordinates, holes }) => (
        <Polygon
          key={key}
          coordinates={coordinates}
          holes={holes}
          fillColor={area.fill}
          strokeColor={area.stroke}
        />
      ))}
      {/* None is dashed: at the scale of a street, a line round the Earth would have millions of dashes. */}
      {lines.map(({ id, points, color, width }) => (
        <Polyline
          key={id}
          geodesic
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={width}
        />
      ))}
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          identifier={marker.id}
          zIndex={index}
          coordinate={toLatLng(marker.position)}
          onPress={() => marker.onPress?.()}
        >
          <View accessible={marker.label !== undefined} aria-label={marker.label} collapsable={false}>
            {marker.view}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}
