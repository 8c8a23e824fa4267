import { SpeciesScreen } from '@pinecap/mobile/screens/species';
import { SpeciesComparisonScreen } from '@pinecap/mobile/screens/species-comparison';
import { SpeciesGuideScreen } from '@pinecap/mobile/screens/species-guide';

export const speciesScreens = {
  SpeciesGuide: SpeciesGuideScreen,
  Species: SpeciesScreen,
  SpeciesComparison: SpeciesComparisonScreen,
};
