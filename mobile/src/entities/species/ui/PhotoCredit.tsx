import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Text } from '@pinecap/mobile/shared/ui';
import { useCatalog } from '../api/species.queries';

/** The licence and author of a species' reference photo, or nothing when it has no photo. */
export function PhotoCredit({ scientific }: { scientific: string }) {
  const { t } = useTranslation('species');
  const photo = useCatalog().catalog?.findSpecies(scientific)?.photo;
  if (!photo) return null;
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {t('photo.credit', { author: photo.author, license: photo.license })}
    </Text>
  );
}
