import type { MapService, MapViewProps } from '@pinecap/mobile/shared/platform';
import type { AxiosInstance } from 'axios';
import { createElement } from 'react';
import { useStore } from 'zustand';
import { loadMapLibre } from './load-maplibre';
import { MapLibreView } from './MapLibreView';

export function createBrowserMapService(api: AxiosInstance): MapService {
  const apiUrl = api.getUri();
  const loadState = loadMapLibre(apiUrl);
  return {
    MapView: function PreviewMapView(props: MapViewProps) {
      const { isLoaded } = useStore(loadState);
      return createElement(MapLibreView, { ...props, apiUrl, isLibraryLoaded: isLoaded });
    },
  };
}
