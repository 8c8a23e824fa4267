import { zodResolver } from '@hookform/resolvers/zod';
import type { Point } from '@pinecap/contracts/common';
import { type SpotText, spotTextSchema } from '@pinecap/contracts/spots';
import { useFreshFix } from '@pinecap/mobile/entities/position';
import { type OwnSpot, useSpotActions } from '@pinecap/mobile/entities/spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { showToast } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

interface SpotFormInput {
  spot?: OwnSpot;
  point?: Point;
  name?: string;
}

export type SpotForm = ReturnType<typeof useSpotForm>;

/** Edits `spot`, or creates a spot at `point`, or at a fresh GPS fix with neither. */
export function useSpotForm({ spot, point: initialPoint, name = '' }: SpotFormInput) {
  const { t } = useTranslation('spots');
  const actions = useSpotActions();
  const { control, handleSubmit, formState } = useForm<SpotText>({
    resolver: zodResolver(spotTextSchema),
    defaultValues: { name: spot?.name ?? name, note: spot?.note ?? '' },
  });
  // One id per form, so a repeated submit cannot create a second spot.
  const [newSpotId] = useState(randomUUID);
  const [chosenPoint, choosePoint] = useState<Point>();
  const [isAwaitingBetterFix, setIsAwaitingBetterFix] = useState(false);

  // Kept in state, so a spot that is deleted elsewhere during the edit is saved at its position.
  const [originalPoint] = useState(spot ?? initialPoint);
  const knownPoint = chosenPoint ?? originalPoint;
  const measurement = useFreshFix(!knownPoint);
  const freshFix = knownPoint ? undefined : measurement;
  const point = knownPoint ?? freshFix?.fix?.point;
  const initialSource = spot?.source ?? (originalPoint ? 'map' : 'gps');

  const save = useMutation({
    async mutationFn(text: SpotText) {
      if (!point) throw new Error('point must be known before the spot is saved');
      const source = chosenPoint ? 'map' : initialSource;
      const content = { ...text, lat: point.lat, lon: point.lon, source };
      if (spot) await actions.editSpot(spot.id, content);
      else await actions.createSpots([{ ...content, id: newSpotId }]);
    },
    onMutate: () => setIsAwaitingBetterFix(false),
    onSuccess: () => showToast(t('form.saved')),
  });
  const saveSpot = handleSubmit((text) => save.mutate(text));

  const hasAwaitedFix = isAwaitingBetterFix && !freshFix?.isWeak;
  const saveAtAwaitedFix = useEffectEvent(() => void saveSpot());
  useEffect(() => {
    if (hasAwaitedFix) saveAtAwaitedFix();
  }, [hasAwaitedFix]);

  return {
    control,
    point,
    choosePoint,
    freshFix,
    isAwaitingBetterFix,
    cancelWait: () => setIsAwaitingBetterFix(false),
    saveSpot,
    /** With a weak fix, waits for a better one and then saves. */
    submitForm: freshFix?.isWeak ? handleSubmit(() => setIsAwaitingBetterFix(true)) : saveSpot,
    isSaving: save.isPending || save.isSuccess,
    isSaved: save.isSuccess,
    hasSaveError: save.isError,
    hasUnsavedInput: (formState.isDirty || chosenPoint !== undefined) && !save.isSuccess,
  };
}
