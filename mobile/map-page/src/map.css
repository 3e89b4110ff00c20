@import 'leaflet/dist/leaflet.css';

/* The variables are the app's colour tokens. main.ts sets them from each scene. */

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--mapSea);
  font-family: Geologica, sans-serif;
  user-select: none;
  -webkit-touch-callout: none;
}

#map .leaflet-control-attribution {
  padding: 0 16px 5px 0;
  background: none;
  color: var(--foreground);
  font-size: 9px;
  opacity: 0.75;
}

.town,
.pin {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 50%;
  font-weight: 700;
  transform: translate(-50%, -50%);
}

.town {
  width: 6px;
  height: 6px;
  background: var(--foreground);
  box-shadow: 0 0 0 1px var(--mapLand);
}

.pin {
  box-sizing: border-box;
  border: 2px solid var(--white);
  color: var(--white);
  font-size: 11px;
}

.caption {
  position: absolute;
  color: var(--foreground);
  font-size: 11px;
  white-space: nowrap;
  text-shadow:
    1px 1px 1px var(--mapLand),
    1px -1px 1px var(--mapLand),
    -1px 1px 1px var(--mapLand),
    -1px -1px 1px var(--mapLand),
    0 0 3px var(--mapLand);
}

.pin .caption {
  bottom: calc(100% + 8px);
  font-size: 14px;
}

.caption[data-side='right'] {
  left: 10px;
}

.caption[data-side='left'] {
  right: 10px;
}
