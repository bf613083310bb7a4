import { Text } from '../../../components/Text';

export function PlaceCredit() {
  return (
    <Text variant="tiny" color="textSecondary" align="center">
      Places © OpenStreetMap contributors
    </Text>
  );
}
