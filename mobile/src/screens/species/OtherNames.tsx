import type { Species } from '@pinecap/contracts/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Card, SectionHeader, Text } from '@pinecap/mobile/shared/ui';

export function OtherNames({ species: { otherCommonNames, synonyms } }: { species: Species }) {
  const { t } = useTranslation('species');
  if (otherCommonNames.length === 0 && synonyms.length === 0) return null;
  return (
    <>
      <SectionHeader isProminent title={t('page.otherNames')} />
      <Card>
        {otherCommonNames.length > 0 && (
          <Text variant="bodySmall">{otherCommonNames.join(', ')}</Text>
        )}
        {synonyms.length > 0 && <Text variant="scientific">{synonyms.join(', ')}</Text>}
      </Card>
    </>
  );
}
