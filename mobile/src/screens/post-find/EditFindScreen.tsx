import { useTileLayers } from '@pinecap/mobile/features/map-layers';
import { PhotoPicker } from '@pinecap/mobile/features/pick-photo';
import { createEditValues, FindForm } from '@pinecap/mobile/features/post-find';
import { useRouteParams } from '@pinecap/mobile/shared/navigation';

export function EditFindScreen() {
  const { find } = useRouteParams<'EditFind'>();
  const tileLayers = useTileLayers();
  return (
    <FindForm
      isEditing
      initialValues={createEditValues(find)}
      PhotoPicker={PhotoPicker}
      tileLayers={tileLayers}
    />
  );
}
