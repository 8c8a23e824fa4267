import { spacing } from '@pinecap/mobile/shared/theme';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Puts buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
