import { useSpotActions, useSpots } from '@pinecap/mobile/entities/spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { showToast } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';
import { parseGpx } from './gpx-parser';
import { getImportProblem } from './import-error';
import { type ImportPlan, planImport } from './import-plan';
import { readXmlFile } from './xml-file';

/** Reads a GPX file into a preview. Nothing is stored until `addSpots`. */
export function useSpotImport() {
  const { t } = useTranslation('spots');
  const { documents } = useServices();
  const spots = useSpots();
  const { createSpots } = useSpotActions();

  const addition = useMutation({
    mutationFn: ({ drafts }: ImportPlan) => createSpots(drafts),
    onSuccess: (_result, { drafts }) => showToast(t('import.added', { count: drafts.length })),
    onError: () => showToast(t('storageError'), 'error'),
  });
  const reading = useMutation({
    async mutationFn() {
      const file = await documents.pickFile();
      if (!file) return null;
      const waypoints = parseGpx(await readXmlFile(file));
      return { fileName: file.name, plan: planImport(waypoints, spots, new Date()) };
    },
  });

  return {
    chooseFile: () => reading.mutate(),
    isReading: reading.isPending,
    preview: reading.data,
    problem: reading.isError ? getImportProblem(reading.error) : null,
    addSpots: addition.mutate,
    isAdding: addition.isPending,
    isAdded: addition.isSuccess,
  };
}
