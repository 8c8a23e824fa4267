import { formatCoordinates } from '@pinecap/mobile/entities/position';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Card, type IconName, Notice, Row, SectionHeader, Text } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import type { ImportPlan } from '../model/import-plan';

const MAX_ROW_COUNT = 20;

interface ImportPreviewProps {
  fileName: string;
  plan: ImportPlan;
  isAdded: boolean;
}

export function ImportPreview({ fileName, plan, isAdded }: ImportPreviewProps) {
  const { t } = useTranslation('spots');
  const counts = [
    { label: t(`import.counts.${isAdded ? 'added' : 'toAdd'}`), count: plan.drafts.length },
    { label: t('import.counts.present'), count: plan.duplicateCount },
    { label: t('import.counts.skipped'), count: plan.skippedWaypoints.length },
  ];
  return (
    <>
      <Card tone="accent">
        <Text variant="label" align="center">
          {fileName}
        </Text>
        <View style={styles.counts}>
          {counts.map(({ label, count }) => (
            <View key={label} accessible role="group" aria-label={`${label}: ${count}`}>
              <Text variant="title" align="center">
                {count}
              </Text>
              <Text variant="caption" color="textSecondary" align="center">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <Notice icon="lock-outline" message={t('import.privacyHint')} />
      {plan.truncatedCount > 0 && (
        <Notice tone="warning" message={t('import.truncated', { count: plan.truncatedCount })} />
      )}
      <PreviewSection
        title={t('import.skippedHeading')}
        icon="map-marker-off-outline"
        items={plan.skippedWaypoints}
        getSubtitle={({ cause }) => t(`import.skipCauses.${cause}`)}
      />
      <PreviewSection
        title={t('import.newHeading')}
        icon="mushroom"
        items={plan.drafts}
        getSubtitle={formatCoordinates}
      />
    </>
  );
}

interface PreviewSectionProps<Item> {
  title: string;
  icon: IconName;
  items: Item[];
  getSubtitle: (item: Item) => string;
}

function PreviewSection<Item extends { name: string }>(props: PreviewSectionProps<Item>) {
  const { t } = useTranslation('spots');
  const { title, icon, items, getSubtitle } = props;
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {items.slice(0, MAX_ROW_COUNT).map((item, index) => (
        <Row key={index} icon={icon} title={item.name} subtitle={getSubtitle(item)} />
      ))}
      {items.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('import.overflow', { count: items.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: spacing.md,
  },
});
