import { pointSchema } from '@pinecap/contracts/common';
import { type Find, saveFindSchema, VISIBILITIES } from '@pinecap/contracts/finds';
import { z } from 'zod';

const photoSchema = z.union([
  z.object({ fileName: z.string() }),
  z.object({ photoId: z.string(), photoUrl: z.string() }),
]);
/** A photo on the phone, or one that the server already has. */
export type FormPhoto = z.infer<typeof photoSchema>;

const locationSchema = z.object({
  /** `camera` is a GPS position that the user did not ask for. `stored` is from an earlier visit. */
  source: z.enum(['gps', 'camera', 'map', 'spot', 'stored']),
  point: pointSchema.nullable().pipe(pointSchema),
  spotName: z.string().optional(),
});
export type FormLocation = z.input<typeof locationSchema>;

export const findFormSchema = z.object({
  id: z.string(),
  photo: photoSchema.nullable().pipe(photoSchema),
  species: saveFindSchema.shape.species,
  location: z.custom<FormLocation | null>().pipe(locationSchema),
  visibility: z.enum(VISIBILITIES),
});
export type FindFormValues = z.input<typeof findFormSchema>;
export type ValidFindForm = z.output<typeof findFormSchema>;

export const CAMERA_LOCATION: FormLocation = { source: 'camera', point: null };

export function createEmptyValues(id: string): FindFormValues {
  return { id, photo: null, species: '', location: null, visibility: 'private' };
}

export function createAnalysisValues(
  id: string,
  analysis: { photoId: string; photoUrl: string; species: string; isTakenHere?: boolean },
): FindFormValues {
  const { photoId, photoUrl, species, isTakenHere } = analysis;
  const location = isTakenHere ? CAMERA_LOCATION : null;
  return { ...createEmptyValues(id), photo: { photoId, photoUrl }, species, location };
}

export function createEditValues(find: Find): FindFormValues {
  const { id, photoId, photoUrl, species, lat, lon, visibility } = find;
  const location: FormLocation = { source: 'stored', point: { lat, lon } };
  return { id, photo: { photoId, photoUrl }, species, location, visibility };
}

/** A draft is often reopened at home, so its position is never measured again. */
export function restoreDraft(draft: FindFormValues): FindFormValues {
  const { location } = draft;
  return { ...draft, location: location?.point ? { ...location, source: 'stored' } : null };
}

export function hasInput({ photo, species, location }: FindFormValues): boolean {
  return photo !== null || species.trim() !== '' || Boolean(location?.point);
}
