import { Text } from '@pinecap/mobile/shared/ui';

export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {children}
    </Text>
  );
}
