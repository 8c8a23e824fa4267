import { createUseStyles, radii, shadows } from '@pinecap/mobile/shared/theme';
import { Touchable } from '@pinecap/mobile/shared/ui';
import type { ComponentProps } from 'react';

/** A floating disc like `IconButton`'s, for content other than an icon. */
export function MapButton(props: ComponentProps<typeof Touchable>) {
  return <Touchable style={useStyles().button} {...props} />;
}

const useStyles = createUseStyles((colors) => ({
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
}));
