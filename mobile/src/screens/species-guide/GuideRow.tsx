import { type SpeciesMatch, SpeciesRow } from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { createUseStyles, radii } from '@pinecap/mobile/shared/theme';
import { memo } from 'react';

export const GuideRow = memo(function GuideRow({ species, matchedName }: SpeciesMatch) {
  const styles = useStyles();
  const { t } = useTranslation('species');
  const navigation = useAppNavigation();
  return (
    <SpeciesRow
      species={species}
      description={matchedName && t('guide.matchedName', { name: matchedName })}
      onPress={() => navigation.navigate('Species', { scientific: species.scientific })}
      style={styles.row}
    />
  );
});

const useStyles = createUseStyles((colors) => ({
  row: { padding: 10, borderRadius: radii.row, backgroundColor: colors.surface },
}));
