import { Text } from '@dorobar/shared/components';

export function FieldErrorText({ message }: { message: string | undefined }) {
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
