import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { PermissionSheet } from '../../../components/PermissionSheet';
import { useLocateMutation } from '../../place/placeQueries';

/** The only way in which Discover asks for the location permission. */
export function LocationPrompt() {
  const locateMutation = useLocateMutation();
  return (
    <>
      <Card
        style={styles.card}
        disabled={locateMutation.isPending}
        onPress={() => locateMutation.mutate()}
      >
        <ListRow
          leading={<IconTile icon="crosshairs-gps" tone="accent" size={40} />}
          title="Use my location"
          subtitle={locateMutation.isPending ? 'Finding you…' : 'See the nearest sessions first'}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
        />
      </Card>
      <PermissionSheet
        isVisible={locateMutation.data === null}
        title="Location is off"
        message="Allow it in Settings to see the nearest sessions first, or search for your town."
        onClose={locateMutation.reset}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
