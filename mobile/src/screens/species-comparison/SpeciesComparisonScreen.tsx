import {
  type CatalogSpecies,
  EdibilityNotice,
  MissingSpeciesState,
  useCatalog,
} from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useRouteParams } from '@pinecap/mobile/shared/navigation';
import { Card, Screen, SectionHeader, Text } from '@pinecap/mobile/shared/ui';
import { Fragment } from 'react';
import { FeatureTable } from './FeatureTable';
import { SpeciesColumns } from './SpeciesColumns';

export function SpeciesComparisonScreen() {
  const { t } = useTranslation('species');
  const { scientific, lookalikeScientific } = useRouteParams<'SpeciesComparison'>();
  const { catalog } = useCatalog();
  const first = catalog?.findSpecies(scientific);
  const second = catalog?.findSpecies(lookalikeScientific);
  return (
    <Screen title={t('comparison.title')}>
      {first && second ? <Comparison first={first} second={second} /> : <MissingSpeciesState />}
    </Screen>
  );
}

function Comparison({ first, second }: { first: CatalogSpecies; second: CatalogSpecies }) {
  const { t } = useTranslation('species');
  const speciesPair = [first, second];
  // A runner-up of an analysis need not be a catalogued lookalike of its match.
  const lookalike = first.lookalikes.find(({ scientific }) => scientific === second.scientific);
  return (
    <>
      <SpeciesColumns speciesPair={speciesPair} />
      <Card tone="accent">
        <Text role="heading" variant="label">
          {t('comparison.difference')}
        </Text>
        <Text>{lookalike?.difference ?? t('comparison.unlistedPair')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('comparison.doubt')}
        </Text>
      </Card>
      <FeatureTable speciesPair={speciesPair} />
      {speciesPair.map((species) => (
        <Fragment key={species.scientific}>
          <SectionHeader isProminent title={species.common} />
          <EdibilityNotice edibility={species.edibility} note={species.edibilityNote} />
        </Fragment>
      ))}
    </>
  );
}
