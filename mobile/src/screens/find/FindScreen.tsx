import type { Find } from '@pinecap/contracts/finds';
import { useFind, VisibilityTag } from '@pinecap/mobile/entities/find';
import { LocationSection, useCaptions } from '@pinecap/mobile/features/browse-community';
import { useTileLayers } from '@pinecap/mobile/features/map-layers';
import { ModerationMenu } from '@pinecap/mobile/features/moderate';
import { DeleteFindButton } from '@pinecap/mobile/features/post-find';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation, useRouteParams } from '@pinecap/mobile/shared/navigation';
import { useCredentials } from '@pinecap/mobile/shared/session';
import { spacing } from '@pinecap/mobile/shared/theme';
import {
  ContentState,
  IconButton,
  Notice,
  QueryState,
  Screen,
  Text,
} from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import { FullPhoto } from './FullPhoto';

export function FindScreen() {
  const { t } = useTranslation('finds');
  const query = useFind(useRouteParams<'Find'>().findId);
  if (query.data) return <FindPage find={query.data} />;
  return (
    <Screen title={t('page.title')}>
      {query.data === null ? (
        <ContentState
          icon="eye-off-outline"
          title={t('page.unavailableTitle')}
          message={t('page.unavailableMessage')}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}

function FindPage({ find }: { find: Find }) {
  const { t } = useTranslation('finds');
  const navigation = useAppNavigation();
  const tileLayers = useTileLayers();
  const { formatFindCaption } = useCaptions();
  const isOwn = useCredentials().account.id === find.userId;

  const headerAction = isOwn ? (
    <IconButton
      icon="pencil-outline"
      label={t('form.editTitle')}
      onPress={() => navigation.navigate('EditFind', { find })}
    />
  ) : (
    <ModerationMenu
      account={{ id: find.userId, name: find.userName }}
      content={{ contentType: 'find', contentId: find.id }}
    />
  );

  return (
    <Screen title={t('page.title')} headerAction={headerAction}>
      <FullPhoto find={find} />
      <View style={styles.summary}>
        <Text role="heading" variant="heading">
          {find.species}
        </Text>
        <View style={styles.details}>
          <Text variant="bodySmall" color="textSecondary">
            {formatFindCaption(find)}
          </Text>
          <VisibilityTag visibility={find.visibility} />
        </View>
      </View>
      <Notice message={t('page.nameNotice', { name: isOwn ? t('you') : find.userName })} />
      <LocationSection
        name={find.species}
        lat={find.lat}
        lon={find.lon}
        isOwn={isOwn}
        tileLayers={tileLayers}
      />
      {isOwn && <DeleteFindButton find={find} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
