import { useTileLayers } from '@pinecap/mobile/features/map-layers';
import { PhotoPicker } from '@pinecap/mobile/features/pick-photo';
import { createAnalysisValues, DraftFindForm, FindForm } from '@pinecap/mobile/features/post-find';
import { useRouteParams } from '@pinecap/mobile/shared/navigation';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

export function PostFindScreen() {
  const analysis = useRouteParams<'PostFind'>()?.analysis;
  const tileLayers = useTileLayers();
  const [analysisValues] = useState(() => analysis && createAnalysisValues(randomUUID(), analysis));
  if (!analysisValues) return <DraftFindForm PhotoPicker={PhotoPicker} tileLayers={tileLayers} />;
  return (
    <FindForm initialValues={analysisValues} PhotoPicker={PhotoPicker} tileLayers={tileLayers} />
  );
}
