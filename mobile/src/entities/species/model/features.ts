/** The described features of a species, in display order. */
export const SPECIES_FEATURES = [
  { key: 'cap', icon: 'mushroom-outline' },
  { key: 'underside', icon: 'flare' },
  { key: 'stem', icon: 'arrow-expand-vertical' },
  { key: 'habitat', icon: 'pine-tree' },
  { key: 'season', icon: 'calendar-month-outline' },
] as const;
