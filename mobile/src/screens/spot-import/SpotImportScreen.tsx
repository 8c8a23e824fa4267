import { ImportPreview, useSpotImport } from '@pinecap/mobile/features/import-spots';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Button, ContentState, Screen, TextButton } from '@pinecap/mobile/shared/ui';

export function SpotImportScreen() {
  const { t } = useTranslation('spots');
  const spotImport = useSpotImport();
  const { preview, problem, isAdded } = spotImport;
  return (
    <Screen title={t('import.title')} footer={<ImportActions {...spotImport} />}>
      {preview && <ImportPreview {...preview} isAdded={isAdded} />}
      {problem && (
        <ContentState
          icon="file-alert-outline"
          title={t('import.problemTitle')}
          message={t(`import.problems.${problem}`)}
        />
      )}
      {!preview && !problem && (
        <ContentState
          icon="tray-arrow-down"
          title={t('import.intro')}
          message={t('import.introHint')}
        />
      )}
    </Screen>
  );
}

function ImportActions(spotImport: ReturnType<typeof useSpotImport>) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const { preview, problem, chooseFile, isAdding } = spotImport;
  if (spotImport.isAdded)
    return <Button label={t('import.done')} onPress={() => navigation.goBack()} />;
  if (!preview) {
    return (
      <Button
        label={t(problem ? 'import.chooseOtherFile' : 'import.chooseFile')}
        isLoading={spotImport.isReading}
        onPress={chooseFile}
      />
    );
  }
  return (
    <>
      <Button
        label={t('import.confirm', { count: preview.plan.drafts.length })}
        isDisabled={preview.plan.drafts.length === 0}
        isLoading={isAdding}
        onPress={() => spotImport.addSpots(preview.plan)}
      />
      <TextButton label={t('import.chooseOtherFile')} isDisabled={isAdding} onPress={chooseFile} />
    </>
  );
}
