import { spacing } from '@pinecap/mobile/shared/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import { type Action, TextButton } from '../primitives/TextButton';

interface SectionHeaderProps {
  title: string;
  isProminent?: boolean;
  action?: Action;
}

export function SectionHeader({ title, isProminent, action }: SectionHeaderProps) {
  return (
    <View style={[styles.header, action && styles.withAction]}>
      <Text
        role="heading"
        variant={isProminent ? 'label' : 'captionStrong'}
        color={isProminent ? 'textPrimary' : 'textSecondary'}
      >
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  withAction: { marginTop: -spacing.sm, marginBottom: -spacing.sm },
});
