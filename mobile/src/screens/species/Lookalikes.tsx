import type { Lookalike, Species } from '@pinecap/contracts/species';
import { SpeciesRow } from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Card, Icon, SectionHeader, Text, TextButton } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const COLLAPSED_ROW_COUNT = 4;

export function DangerousLookalikes({ species }: { species: Species }) {
  const { t } = useTranslation('species');
  const lookalikes = species.lookalikes.filter(({ dangerous }) => dangerous);
  if (lookalikes.length === 0) return null;
  return (
    <Card tone="danger" style={styles.card}>
      <View style={styles.header}>
        <Icon name="alert" size={20} color="danger" />
        <Text role="heading" variant="label" color="danger" style={styles.title}>
          {t('page.dangerousLookalikes')}
        </Text>
      </View>
      <LookalikeRows scientific={species.scientific} lookalikes={lookalikes} />
    </Card>
  );
}

export function OtherLookalikes({ species }: { species: Species }) {
  const { t } = useTranslation('species');
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const lookalikes = species.lookalikes.filter(({ dangerous }) => !dangerous);
  if (lookalikes.length === 0) return null;
  const hasDangerousLookalikes = lookalikes.length < species.lookalikes.length;
  return (
    <>
      <SectionHeader
        isProminent
        title={t(hasDangerousLookalikes ? 'page.otherLookalikes' : 'page.lookalikes')}
      />
      <Card style={styles.card}>
        <LookalikeRows scientific={species.scientific} lookalikes={lookalikes.slice(0, rowCount)} />
        {lookalikes.length > rowCount && (
          <TextButton
            label={t('page.showAll', { count: lookalikes.length })}
            onPress={() => setRowCount(lookalikes.length)}
          />
        )}
      </Card>
    </>
  );
}

function LookalikeRows({
  scientific,
  lookalikes,
}: {
  scientific: string;
  lookalikes: Lookalike[];
}) {
  const navigation = useAppNavigation();
  return lookalikes.map((lookalike) => (
    <SpeciesRow
      key={lookalike.scientific}
      species={lookalike}
      description={lookalike.difference}
      onPress={() =>
        navigation.push('SpeciesComparison', {
          scientific,
          lookalikeScientific: lookalike.scientific,
        })
      }
    />
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: -spacing.xs },
  title: { flex: 1 },
});
