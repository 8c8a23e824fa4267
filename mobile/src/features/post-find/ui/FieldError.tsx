import { Text } from '@pinecap/mobile/shared/ui';

export function FieldError({ message }: { message: string }) {
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
