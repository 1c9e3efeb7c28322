.map-view {
  position: absolute;
  inset: 0;
  background: var(--map-land);
  /* Keeps the markers under the app's controls. */
  isolation: isolate;
  /* Without a GPU, Chromium culls the top of the canvas for an opaque sheet at its bottom. A blur filter turns culling off. */
  filter: blur(0);
}

.map-container {
  position: absolute !important;
  inset: 0;
}

.map-marker {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.maplibregl-marker:has(> .map-marker) {
  z-index: 1;
}

.maplibregl-marker:has(> [aria-current='true']) {
  z-index: 2;
}

.map-user-dot {
  box-sizing: border-box;
  width: 20px;
  height: 20px;
  border: 3px solid var(--on-pin);
  border-radius: 50%;
  background: var(--user-dot);
  box-shadow: 0 0 0 15px color-mix(in srgb, var(--user-dot) 20%, transparent);
}
