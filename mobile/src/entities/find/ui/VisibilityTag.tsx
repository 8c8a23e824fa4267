import type { Visibility } from '@pinecap/contracts/finds';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { type IconName, Tag } from '@pinecap/mobile/shared/ui';

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock-outline',
  friends: 'account-multiple-outline',
  public: 'earth',
};

export function VisibilityTag({ visibility }: { visibility: Visibility }) {
  const { t } = useTranslation('finds');
  return (
    <Tag
      tone="accent"
      icon={VISIBILITY_ICONS[visibility]}
      label={t(`visibility.${visibility}.label`)}
    />
  );
}
