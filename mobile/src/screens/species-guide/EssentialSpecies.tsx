import type { Catalog } from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { SectionHeader } from '@pinecap/mobile/shared/ui';
import { GuideRow } from './GuideRow';

/** The deadly species that foragers most often mistake for food. */
const ESSENTIAL_SPECIES = [
  'Amanita phalloides',
  'Amanita virosa',
  'Galerina marginata',
  'Cortinarius rubellus',
  'Gyromitra esculenta',
];

export function EssentialSpecies({ catalog }: { catalog: Catalog }) {
  const { t } = useTranslation('species');
  return (
    <>
      <SectionHeader title={t('guide.learnFirst')} />
      {ESSENTIAL_SPECIES.map(catalog.findSpecies).map(
        (species) => species && <GuideRow key={species.scientific} species={species} />,
      )}
    </>
  );
}
