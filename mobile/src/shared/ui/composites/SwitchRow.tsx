import { createUseStyles, radii } from '@pinecap/mobile/shared/theme';
import { View } from 'react-native';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled' | 'children'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch as a whole, so it can be pressed anywhere. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...rowProps}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.background },
}));
