import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  tone?: 'neutral' | 'accent' | 'danger';
}

export function Card({ tone = 'neutral', style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], style]} {...props} />;
}

const useStyles = createUseStyles((colors) => ({
  card: { gap: spacing.sm, padding: 14, borderRadius: radii.row },
  neutral: { backgroundColor: colors.surface },
  accent: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surfaceAccent },
  danger: { borderWidth: 2, borderColor: colors.danger, backgroundColor: colors.dangerSurface },
}));
