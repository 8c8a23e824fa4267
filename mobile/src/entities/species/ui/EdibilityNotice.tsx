import { type Edibility, isDangerous } from '@pinecap/contracts/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, spacing } from '@pinecap/mobile/shared/theme';
import { Card, Icon, Tag, Text } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';
import { DANGER_ICONS } from './DangerFlag';

interface EdibilityNoticeProps {
  edibility: Edibility;
  /** The catalog's `edibilityNote`, for example that the species is toxic raw. */
  note?: string | null;
  /** Why a result's `edibility` differs from that of its species. */
  reason?: string | null;
}

/** The only component that renders the edibility tag, so the tag never lacks the warning. */
export function EdibilityNotice({ edibility, note, reason }: EdibilityNoticeProps) {
  const styles = useStyles();
  const { t } = useTranslation('species');
  const textColor = isDangerous(edibility) ? 'onDanger' : 'textPrimary';
  return (
    <Card style={[styles.card, isDangerous(edibility) && styles.dangerCard]}>
      {isDangerous(edibility) ? (
        <View role="alert" style={styles.dangerHeader}>
          <Icon name={DANGER_ICONS[edibility]} size={40} color="onDanger" />
          <View style={styles.dangerTexts}>
            <Text variant="heading" color="onDanger">
              {t(`edibility.${edibility}`)}
            </Text>
            <Text variant="bodySmallStrong" color="onDanger">
              {t(`dangerHeadline.${edibility}`)}
            </Text>
          </View>
        </View>
      ) : (
        <Tag tone="outline" label={t(`edibility.${edibility}`)} />
      )}
      {Boolean(note) && (
        <Text variant="bodySmall" color={textColor}>
          {note}
        </Text>
      )}
      {Boolean(reason) && (
        <Text variant="bodySmall" color={textColor}>
          {reason}
        </Text>
      )}
      <View>
        <Text variant="bodySmallStrong" color={textColor}>
          {t('warning')}
        </Text>
        <Text variant="bodySmall" color={textColor}>
          {t('warningAdvice')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { gap: 6, paddingVertical: spacing.md },
  dangerCard: { backgroundColor: colors.danger },
  dangerHeader: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  dangerTexts: { flex: 1 },
}));
