import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { StyleSheet, View } from 'react-native';
import { StateIllustration } from '../illustrations/StateIllustration';
import { Button } from '../primitives/Button';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { Action } from '../primitives/TextButton';
import { Skeleton } from './Skeleton';

interface ContentStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

/** The empty, error or offline state of a screen. */
export function ContentState({ icon, title, message, action }: ContentStateProps) {
  return (
    <View style={styles.state}>
      <StateIllustration icon={icon} />
      <Text variant="subheading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

interface QueryStateProps {
  query: { error: unknown; fetchStatus: 'fetching' | 'paused' | 'idle'; refetch: () => unknown };
  skeletonRowCount?: number;
  skeletonRowHeight?: number;
}

/** The loading, offline or error state of a query that has no data yet. */
export function QueryState({ query, skeletonRowCount, skeletonRowHeight }: QueryStateProps) {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <ContentState
        icon="cloud-off-outline"
        title={t('needsInternet')}
        message={t('offlineHint')}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    const action = { label: t('actions.retry'), onPress: () => query.refetch() };
    return (
      <ContentState
        icon="alert-circle-outline"
        title={t('errors.title')}
        message={getErrorMessage(query.error)}
        action={action}
      />
    );
  }
  return <Skeleton rowCount={skeletonRowCount} rowHeight={skeletonRowHeight} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.sm },
});
