import { Text } from './Text';

export function ErrorText({ message }) {
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="small" weight="medium" color="error">
      {message}
    </Text>
  );
}
