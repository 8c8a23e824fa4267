import { createFlatCamera } from '@pinecap/mobile/entities/map';
import type { MapService, MapViewProps } from '@pinecap/mobile/shared/platform';
import type { AxiosInstance } from 'axios';
import { createElement } from 'react';
import { useStore } from 'zustand';
import { SAMPLE_AREA_CENTER } from '../../../seed/sample-area';
import { loadMapLibre } from './load-maplibre';
import { MapLibreView } from './MapLibreView';

export function createBrowserMapService(api: AxiosInstance): MapService {
  const apiUrl = api.getUri();
  const loadState = loadMapLibre(apiUrl);
  return {
    defaultCamera: createFlatCamera(SAMPLE_AREA_CENTER, 14),
    MapView: function PreviewMapView(props: MapViewProps) {
      const { isLoaded } = useStore(loadState);
      return createElement(MapLibreView, { ...props, apiUrl, isLibraryLoaded: isLoaded });
    },
  };
}
