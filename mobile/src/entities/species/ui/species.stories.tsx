import { speciesEntrySchema } from '@pinecap/contracts/species';
import { illustrationColors } from '@pinecap/mobile/shared/theme';
import { StyleSheet, View } from 'react-native';
import { EdibilityNotice } from './EdibilityNotice';
import { SpeciesDrawing } from './SpeciesDrawing';

export default { title: 'Species' };

export const Edibility = () => (
  <>
    <EdibilityNotice edibility="edible" note="Toxic raw or undercooked." />
    <EdibilityNotice edibility="inedible" />
    <EdibilityNotice edibility="unknown" />
    <EdibilityNotice edibility="toxic" note="Causes vomiting and diarrhoea." />
    <EdibilityNotice edibility="deadly" />
  </>
);

const COLORS = {
  capColor: illustrationColors.cap,
  undersideColor: illustrationColors.capRing,
  stemColor: illustrationColors.stem,
};

export const Forms = () => (
  <View style={styles.grid}>
    {speciesEntrySchema.shape.drawing.shape.form.options.map((form) => (
      <View key={form} style={styles.cell}>
        <SpeciesDrawing drawing={{ form, pattern: 'plain', ...COLORS }} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: 88, height: 88 },
});
