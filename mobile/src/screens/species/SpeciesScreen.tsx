import { isDangerous } from '@pinecap/contracts/species';
import {
  type CatalogSpecies,
  EdibilityNotice,
  MissingSpeciesState,
  SpeciesFigure,
  useCatalog,
} from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation, useRouteParams } from '@pinecap/mobile/shared/navigation';
import { Button, Screen, Text } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';
import { Features } from './Features';
import { DangerousLookalikes, OtherLookalikes } from './Lookalikes';
import { OtherNames } from './OtherNames';
import { PhotoSourceButton } from './PhotoSourceButton';

export function SpeciesScreen() {
  const { t } = useTranslation('species');
  const { scientific } = useRouteParams<'Species'>();
  const species = useCatalog().catalog?.findSpecies(scientific);
  return (
    <Screen key={scientific} title={t('page.title')}>
      {species ? <SpeciesDetails species={species} /> : <MissingSpeciesState />}
    </Screen>
  );
}

function SpeciesDetails({ species }: { species: CatalogSpecies }) {
  const { t } = useTranslation('species');
  const navigation = useAppNavigation();
  return (
    <>
      <SpeciesFigure species={species} aspectRatio={species.photo ? 4 / 3 : 16 / 9} />
      <View>
        <Text role="heading" variant="heading">
          {species.common}
        </Text>
        <Text variant="scientific" color="textSecondary">
          {species.scientific}
        </Text>
      </View>
      <EdibilityNotice edibility={species.edibility} note={species.edibilityNote} />
      {isDangerous(species.edibility) && (
        <Button
          variant="secondary"
          icon="phone-alert-outline"
          label={t('page.poisoningHelp')}
          onPress={() => navigation.navigate('PoisoningHelp')}
        />
      )}
      {/* The lookalikes are the main risk of a species that is not itself dangerous. */}
      {!isDangerous(species.edibility) && <DangerousLookalikes species={species} />}
      <Features species={species} />
      {isDangerous(species.edibility) && <DangerousLookalikes species={species} />}
      <OtherLookalikes species={species} />
      <Text variant="caption" color="textSecondary">
        {t('page.lookalikesHint')}
      </Text>
      <OtherNames species={species} />
      <Text variant="caption" color="textSecondary">
        {t('page.provenance')}
      </Text>
      <PhotoSourceButton origin={species.photo?.origin} />
    </>
  );
}
