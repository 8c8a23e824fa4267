import { useSavePhoto } from '@pinecap/mobile/features/identify-photo';
import { PhotoPicker } from '@pinecap/mobile/features/pick-photo';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Avatar, Card, type IconName, Text } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';

interface NextPhotoCardProps {
  title: string;
  tips: { icon: IconName; text: string }[];
  viewfinderTip?: string;
  previousAnalysisId: string | null;
}

/** Advice for another photo, and a picker that replaces the current route with its analysis. */
export function NextPhotoCard({
  title,
  tips,
  viewfinderTip,
  previousAnalysisId,
}: NextPhotoCardProps) {
  const navigation = useAppNavigation();
  const savePhoto = useSavePhoto();
  return (
    <Card tone="accent" style={styles.card}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {tips.map(({ icon, text }) => (
        <View key={text} style={styles.tip}>
          <Avatar icon={icon} />
          <Text variant="bodySmall" style={styles.tipText}>
            {text}
          </Text>
        </View>
      ))}
      <PhotoPicker
        tip={viewfinderTip}
        onPhoto={(photo, source) =>
          savePhoto(
            { photo, source, previousAnalysisId },
            { onSuccess: (submissionId) => navigation.replace('Analysis', { submissionId }) },
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tipText: { flex: 1 },
});
