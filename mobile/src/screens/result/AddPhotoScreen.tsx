import { SavedPhotoChooser } from '@pinecap/mobile/features/identify-photo';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useRouteParams } from '@pinecap/mobile/shared/navigation';
import { Notice, Screen } from '@pinecap/mobile/shared/ui';
import { NextPhotoCard } from './NextPhotoCard';
import { UndersideDrawing } from './UndersideDrawing';

export function AddPhotoScreen() {
  const { t } = useTranslation('identify');
  const { previousAnalysisId } = useRouteParams<'AddPhoto'>();
  return (
    <Screen title={t('addPhoto.title')}>
      <UndersideDrawing />
      <NextPhotoCard
        title={t('addPhoto.tip')}
        tips={[
          { icon: 'rotate-3d-variant', text: t('addPhoto.tips.turn') },
          { icon: 'arrow-collapse-down', text: t('addPhoto.tips.base') },
        ]}
        viewfinderTip={t('addPhoto.tip')}
        previousAnalysisId={previousAnalysisId}
      />
      <SavedPhotoChooser previousAnalysisId={previousAnalysisId} />
      <Notice message={t('addPhoto.cost')} />
    </Screen>
  );
}
