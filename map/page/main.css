@import 'maplibre-gl/dist/maplibre-gl.css';

body {
  margin: 0;
  overflow: hidden;
  user-select: none;
  -webkit-touch-callout: none;
}

#map {
  position: fixed;
  inset: 0;
  font: inherit;
}

#credit {
  position: fixed;
  bottom: calc(6px + var(--covered-bottom, 0px));
  left: 8px;
  padding: 1px 5px;
  border-radius: 4px;
  background: var(--halo);
  max-width: calc(100% - 84px);
  color: var(--label);
  font-size: 10px;
  pointer-events: none;
}

.marker {
  display: grid;
  place-content: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  font: inherit;
  cursor: pointer;
}

.marker > span {
  display: grid;
  place-content: center;
  box-sizing: border-box;
  min-width: 32px;
  height: 32px;
  padding: 0 4px;
  border: 2px solid var(--ring);
  border-radius: 16px;
  background: var(--colour);
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
  color: var(--on-marker);
  font-size: min(13px * var(--font-scale), 17px);
  font-weight: 700;
  transition: transform 120ms;
}

.marker.crowded > span {
  font-size: 12px;
}

.marker svg {
  width: 16px;
  height: 16px;
}

.marker:active > span {
  transform: scale(0.9);
}

.marker[aria-pressed='true'] {
  z-index: 1;
}

.marker[aria-pressed='true'] > span {
  transform: scale(1.5);
}

.position {
  z-index: 2;
  width: 12px;
  height: 12px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #2f7bf5;
  box-shadow: 0 0 0 11px rgb(47 123 245 / 20%);
  pointer-events: none;
}

@media (prefers-reduced-motion) {
  .marker > span {
    transition: none;
  }
}
