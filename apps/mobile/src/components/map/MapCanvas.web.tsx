import type { Coordinates } from '@farm/domain/coordinates';
import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { colors } from '@/theme/theme';
import type { MapCanvasProps, MapPin } from './mapTypes';
import { viewportAround } from './viewport';

const toLatLng = ({ lat, lon }: Coordinates): Leaflet.LatLngTuple => [lat, lon];
const fromLatLng = ({ lat, lng }: Leaflet.LatLng): Coordinates => ({ lat, lon: lng });

// There are no tiles, which would come from a third party: a grid and a scale stand in.
const GRID = ['0deg', '90deg'].map(
  (angle) => `repeating-linear-gradient(${angle}, #DCE8DC 0 1px, transparent 1px 32px)`,
);

function markerFor({ at, label, color, onPress, onMove }: MapPin): Leaflet.Marker {
  const dot = document.createElement('div');
  dot.className = 'm-1.5 h-5 w-5 rounded-full border-2 border-page shadow';
  dot.style.background = color;
  dot.dataset.testid = 'map-pin';
  dot.setAttribute('role', 'img');
  dot.setAttribute('aria-label', label);
  const icon = Leaflet.divIcon({ html: dot, className: '', iconSize: [32, 32] });
  const marker = Leaflet.marker(toLatLng(at), { icon, title: label, draggable: Boolean(onMove) });
  if (onPress) marker.on('click', () => onPress());
  return marker.on('dragend', () => onMove?.(fromLatLng(marker.getLatLng())));
}

// Estimated, since measuring each name would lay the page out once for each.
const NAME = { height: 32, padding: 16, letter: 7 };

/** Names the pins that can be tapped, earlier ones first, leaving out each name that would cover another. */
function namesFor(map: Leaflet.Map, pins: MapPin[]): Leaflet.Tooltip[] {
  const taken: Leaflet.Bounds[] = [];
  return pins.flatMap(({ at, label, onPress }) => {
    if (!onPress) return [];
    const { x, y } = map.project(toLatLng(at));
    const half = (NAME.padding + label.length * NAME.letter) / 2;
    const box = Leaflet.bounds([x - half, y], [x + half, y + NAME.height]);
    if (!map.getPixelBounds().intersects(box) || taken.some((other) => other.overlaps(box))) return [];
    taken.push(box);
    // Leaflet reads a string as HTML, and an element as it is.
    const content = Object.assign(document.createElement('span'), { textContent: label });
    return Leaflet.tooltip(toLatLng(at), { content, permanent: true, direction: 'bottom', offset: [0, 8] });
  });
}

export function MapCanvas({
  label,
  focus,
  spanM,
  pins,
  shapes,
  circle,
  onPress,
}: MapCanvasProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map>();
  const press = useEffectEvent((at: Leaflet.LatLng) => onPress?.(fromLatLng(at.wrap())));
  const { latitude, longitude, latitudeDelta, longitudeDelta } = viewportAround(focus, spanM);

  useEffect(() => {
    const container = element.current as HTMLDivElement;
    const created = Leaflet.map(container, {
      attributionControl: false,
      doubleClickZoom: false,
      zoomAnimation: false,
      zoomSnap: 0.25,
      maxZoom: 23,
    });
    Leaflet.control.scale({ imperial: false }).addTo(created);
    created.on('click', (event) => press(event.latlng));
    const resizes = new ResizeObserver(() => container.clientWidth > 0 && created.invalidateSize());
    resizes.observe(container);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    const corner = (side: number): Leaflet.LatLngTuple => [
      latitude + (side * latitudeDelta) / 2,
      longitude + (side * longitudeDelta) / 2,
    ];
    map?.fitBounds([corner(-1), corner(1)], { animate: false });
  }, [map, latitude, longitude, latitudeDelta, longitudeDelta]);

  useEffect(() => {
    if (!map) return undefined;
    // Names come first: each lays the page out, which is dear once the pins are in it.
    const names = Leaflet.layerGroup().addTo(map);
    const rename = (): void => {
      names.clearLayers();
      for (const name of namesFor(map, pins ?? [])) names.addLayer(name);
    };
    rename();
    map.on('moveend', rename);
    const style = { color: colors.accent, weight: 2, interactive: false };
    const drawn = Leaflet.layerGroup([
      ...(circle
        ? [Leaflet.circle(toLatLng(circle.centre), { ...style, radius: circle.radiusM, fillOpacity: 0.05 })]
        : []),
      ...(shapes ?? []).map(({ corners }) => Leaflet.polygon(corners.map(toLatLng), style)),
      ...(pins ?? []).map(markerFor),
    ]).addTo(map);
    return () => {
      map.off('moveend', rename);
      names.remove();
      drawn.remove();
    };
  }, [map, pins, shapes, circle]);

  return (
    <div
      ref={element}
      role="application"
      aria-label={label}
      style={{ flex: 1, zIndex: 0, background: `${GRID.join()}, #F1F7EF` }}
    />
  );
}
