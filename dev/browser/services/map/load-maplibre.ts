import type * as MapLibre from 'maplibre-gl';
import { createStore } from 'zustand';

declare global {
  interface Window {
    /** Set by the dev server's loader script. */
    maplibre: typeof MapLibre;
  }
}

export function loadMapLibre(apiUrl: string) {
  const loadState = createStore(() => ({ isLoaded: false }));
  const stylesheet = Object.assign(document.createElement('link'), {
    rel: 'stylesheet',
    crossOrigin: 'anonymous',
    href: `${apiUrl}/preview-map/maplibre-gl.css`,
  });
  const script = Object.assign(document.createElement('script'), {
    type: 'module',
    src: `${apiUrl}/preview-map/loader.mjs`,
    onload: () => loadState.setState({ isLoaded: true }),
  });
  document.head.append(stylesheet, script);
  return loadState;
}
