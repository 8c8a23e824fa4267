import { type Preference, usePreference } from '@pinecap/mobile/shared/storage';
import { SWITCHABLE_LAYERS, type SwitchableLayer } from './layer-status';

const activeLayersPreference: Preference<SwitchableLayer[]> = {
  scope: 'device',
  key: 'activeLayers',
  defaultValue: [...SWITCHABLE_LAYERS],
};

export function useActiveLayers() {
  const [activeLayers, setActiveLayers] = usePreference(activeLayersPreference);

  function setLayerActive(changedLayer: SwitchableLayer, isActive: boolean): void {
    void setActiveLayers(
      SWITCHABLE_LAYERS.filter((layer) =>
        layer === changedLayer ? isActive : activeLayers.includes(layer),
      ),
    );
  }

  return { activeLayers, setLayerActive };
}
