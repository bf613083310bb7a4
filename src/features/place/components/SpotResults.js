import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { spacing } from '../../../theme/theme';
import { formatDistance, joinDetails } from '../../../utils/text';
import { useSpotSearchQuery } from '../placeQueries';
import { PlaceCredit } from './PlaceCredit';

const SPOT_KINDS = {
  venue: { icon: 'stadium-outline', label: 'Sports venue' },
  park: { icon: 'tree-outline', label: 'Park' },
  town: { icon: 'city-variant-outline', label: 'Town' },
};

function ResultRows({ searchQuery, onSelect }) {
  if (searchQuery.isError) {
    return (
      <ListRow
        leading={<IconTile icon="refresh" tone="error" />}
        title="Search again"
        subtitle={getErrorMessage(searchQuery.error)}
        onPress={() => searchQuery.refetch()}
      />
    );
  }
  if (!searchQuery.data) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="40%" />
      </Skeleton>
    );
  }
  if (searchQuery.data.items.length === 0) {
    return (
      <ListRow
        leading={<IconTile icon="map-search-outline" />}
        title="Not on our map yet"
        subtitle="Search for the town or use your location, then move the pin and name the spot."
      />
    );
  }
  return searchQuery.data.items.map(spot => (
    <ListRow
      key={spot.id}
      leading={<IconTile icon={SPOT_KINDS[spot.kind].icon} />}
      title={spot.name}
      subtitle={joinDetails(
        SPOT_KINDS[spot.kind].label,
        spot.locality,
        spot.distanceMeters !== null && formatDistance(spot.distanceMeters),
      )}
      onPress={() => onSelect(spot)}
    />
  ));
}

export function SpotResults({ text, origin, onSelect }) {
  const searchQuery = useSpotSearchQuery(text, origin);
  return (
    <Card style={styles.card}>
      <ResultRows searchQuery={searchQuery} onSelect={onSelect} />
      <PlaceCredit />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  skeleton: { gap: spacing.sm, paddingVertical: spacing.md },
});
