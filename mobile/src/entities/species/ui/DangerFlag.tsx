import { type Edibility, isDangerous } from '@pinecap/contracts/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Tag } from '@pinecap/mobile/shared/ui';

export const DANGER_ICONS = { deadly: 'skull-outline', toxic: 'alert-outline' } as const;

/** Flags a toxic or deadly species in a row. It renders nothing that could read as permission. */
export function DangerFlag({ edibility }: { edibility: Edibility }) {
  const { t } = useTranslation('species');
  if (!isDangerous(edibility)) return null;
  return <Tag tone="danger" icon={DANGER_ICONS[edibility]} label={t(`edibility.${edibility}`)} />;
}
