import { ServerImage } from '@pinecap/mobile/shared/ui';
import type { ComponentProps } from 'react';

/** Is cached in memory only, so no copy stays on the phone after the owner withdraws access. */
export function FindPhoto(props: ComponentProps<typeof ServerImage>) {
  return <ServerImage cachePolicy="memory" {...props} />;
}
