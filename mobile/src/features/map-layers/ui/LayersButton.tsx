import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { IconButton, type IconName, Sheet, SwitchRow } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { SWITCHABLE_LAYERS, type SwitchableLayer } from '../model/layer-status';
import { useActiveLayers } from '../model/use-active-layers';
import { LayerLegend } from './LayerLegend';

const LAYER_ICONS: Record<SwitchableLayer, IconName> = {
  conifers: 'pine-tree',
  roads: 'road-variant',
  trails: 'hiking',
  water: 'waves',
  contours: 'image-filter-hdr',
};

/** The round button on the map, and the layer sheet that it opens. */
export function LayersButton() {
  const { t } = useTranslation('layers');
  const { activeLayers, setLayerActive } = useActiveLayers();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="layers-outline"
        variant="floating"
        label={t('title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('title')}>
        {SWITCHABLE_LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            icon={LAYER_ICONS[layer]}
            title={t(`names.${layer}`)}
            value={activeLayers.includes(layer)}
            onChange={(isActive) => setLayerActive(layer, isActive)}
          >
            <LayerLegend layer={layer} />
          </SwitchRow>
        ))}
      </Sheet>
    </>
  );
}
