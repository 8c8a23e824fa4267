import { DAILY_ANALYSIS_LIMIT } from '@pinecap/contracts/analyses';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, spacing, useColors } from '@pinecap/mobile/shared/theme';
import { Card, Icon, type IconName, Text } from '@pinecap/mobile/shared/ui';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import type { Attempt, AttemptFailure } from '../model/analysis-flow';

const ICON_BY_FAILURE: Partial<Record<AttemptFailure, IconName>> = {
  network: 'cloud-off-outline',
  quota_exceeded: 'weather-night',
  rate_limited: 'timer-sand',
  invalid_photo: 'image-broken-variant',
};

interface AttemptStatusProps {
  attempt: Attempt;
  wasAdClosedEarly: boolean;
}

export function AttemptStatus({ attempt, wasAdClosedEarly }: AttemptStatusProps) {
  const styles = useStyles();
  const { t } = useTranslation('identify');
  if (attempt.status === 'failed') {
    const icon = ICON_BY_FAILURE[attempt.failure] ?? 'alert-circle-outline';
    return (
      <StatusCard
        icon={icon}
        title={t(`failures.${attempt.failure}.title`, { limit: DAILY_ANALYSIS_LIMIT })}
        message={t(`failures.${attempt.failure}.message`)}
      />
    );
  }
  if (wasAdClosedEarly) {
    return (
      <StatusCard
        icon="image-outline"
        title={t('adClosed.title')}
        message={t('adClosed.message')}
      />
    );
  }
  return (
    <StatusCard title={t(`progress.${attempt.status}`)} message={t('progress.hint')}>
      {attempt.status === 'uploading' && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${attempt.progress * 100}%` }]} />
        </View>
      )}
    </StatusCard>
  );
}

interface StatusCardProps {
  /** Without an icon, the card shows a spinner. */
  icon?: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

function StatusCard({ icon, title, message, children }: StatusCardProps) {
  const styles = useStyles();
  const colors = useColors();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Card tone="accent">
      <View style={styles.header}>
        {icon ? (
          <Icon name={icon} size={26} color="accent" />
        ) : (
          <ActivityIndicator aria-hidden color={colors.accent} />
        )}
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  track: { overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.actionSecondary },
  bar: { height: 6, backgroundColor: colors.highlight },
}));
