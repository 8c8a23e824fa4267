import { FixNotice } from '@pinecap/mobile/entities/position';
import { useSpot } from '@pinecap/mobile/entities/spot';
import {
  SpotPositionField,
  SpotTextFields,
  useSpotForm,
  WeakFixSheet,
} from '@pinecap/mobile/features/edit-spot';
import { useTileLayers } from '@pinecap/mobile/features/map-layers';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation, useRouteParams } from '@pinecap/mobile/shared/navigation';
import { Button, DiscardGuard, Notice, Screen } from '@pinecap/mobile/shared/ui';
import { useEffect } from 'react';

export function SpotEditScreen() {
  const { t } = useTranslation(['spots', 'common']);
  const navigation = useAppNavigation();
  const { spotId, point, name } = useRouteParams<'SpotEdit'>() ?? {};
  const form = useSpotForm({ spot: useSpot(spotId), point, name });
  const tileLayers = useTileLayers();

  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  const footer = (
    <>
      {form.hasSaveError && <Notice tone="danger" message={t('storageError')} />}
      <Button
        label={t('common:actions.save')}
        isDisabled={!form.point}
        isLoading={form.isSaving}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen title={t(spotId ? 'form.editTitle' : 'form.newTitle')} footer={footer}>
      {form.freshFix && <FixNotice {...form.freshFix} />}
      <SpotTextFields control={form.control} />
      <SpotPositionField point={form.point} tileLayers={tileLayers} onChange={form.choosePoint} />
      {!spotId && <Notice icon="lock-outline" message={t('form.privacyHint')} />}
      <WeakFixSheet form={form} />
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}
