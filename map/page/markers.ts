import {createElement, Hospital, Pill, Stethoscope} from 'lucide';
import {Marker, type Map as MapView} from 'maplibre-gl';
import type {LabelledMarker} from '../../domain/map/bridge';

const ICONS = {clinic: Stethoscope, pharmacy: Pill, hospital: Hospital};

function buttonFor({count, type, label}: LabelledMarker) {
  const face = document.createElement('span');
  face.style.setProperty('--colour', `var(--${type ?? 'cluster'})`);
  face.append(
    type && count === 1
      ? createElement(ICONS[type], {'aria-hidden': 'true'})
      : String(count),
  );

  const button = document.createElement('button');
  button.className = count < 1000 ? 'marker' : 'marker crowded';
  button.setAttribute('aria-label', label);
  button.append(face);
  return button;
}

/** Markers are buttons, so that a screen reader and a keyboard reach them too. */
export function createMarkers(
  map: MapView,
  onPress: (marker: LabelledMarker) => void,
) {
  const shown = new Map<string, {marker: LabelledMarker; pin: Marker}>();
  let selectedId: string | null = null;

  const isSelected = ({places}: LabelledMarker) =>
    places.some(({id}) => id === selectedId);

  function markSelected() {
    for (const {marker, pin} of shown.values()) {
      if (marker.places.length > 0) {
        pin
          .getElement()
          .setAttribute('aria-pressed', String(isSelected(marker)));
      }
    }
  }

  function pinFor(marker: LabelledMarker) {
    const element = buttonFor(marker);
    element.addEventListener('click', event => {
      event.stopPropagation();
      onPress(marker);
    });
    return new Marker({element}).setLngLat(marker).addTo(map);
  }

  return {
    /** Markers that stay are left alone, so they neither flicker nor lose the focus. */
    show(markers: LabelledMarker[]) {
      const wanted = new Map(
        markers.map(marker => [JSON.stringify(marker), marker]),
      );
      for (const [key, {pin}] of shown) {
        if (!wanted.has(key)) {
          pin.remove();
          shown.delete(key);
        }
      }
      for (const [key, marker] of wanted) {
        if (!shown.has(key)) {
          shown.set(key, {marker, pin: pinFor(marker)});
        }
      }
      markSelected();
    },

    /** Returns the marker that holds the place. */
    select(id: string | null) {
      selectedId = id;
      markSelected();
      return [...shown.values()].map(({marker}) => marker).find(isSelected);
    },
  };
}
