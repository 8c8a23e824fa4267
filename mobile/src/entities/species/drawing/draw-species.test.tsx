import { type Drawing, speciesEntrySchema } from '@pinecap/contracts/species';
import { drawSpecies } from './draw-species';

const { form: formSchema, pattern: patternSchema } = speciesEntrySchema.shape.drawing.shape;
const DRAWING: Drawing = {
  form: 'convex',
  pattern: 'plain',
  capColor: '#D43A2A',
  undersideColor: '#F0E1B9',
  stemColor: '#FBF8F0',
};

describe.each(formSchema.options)('the %s form', (form) => {
  test('has only finite numbers, since a native SVG parser throws on NaN', () => {
    const layers = patternSchema.options.map((pattern) =>
      drawSpecies({ ...DRAWING, form, pattern }),
    );

    expect(JSON.stringify(layers)).not.toMatch(/NaN|Infinity|undefined/);
  });

  test('depends on the cap colour', () => {
    expect(drawSpecies({ ...DRAWING, form, capColor: '#6E9A55' })).not.toEqual(
      drawSpecies({ ...DRAWING, form }),
    );
  });
});

test('a form from a newer server is drawn as a convex cap', () => {
  expect(drawSpecies({ ...DRAWING, form: 'spiral' as Drawing['form'] })).toEqual(
    drawSpecies(DRAWING),
  );
});
