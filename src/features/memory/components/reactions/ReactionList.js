import { FlatList, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../../api/errorMessages';
import { loadNextPage } from '../../../../api/pagination';
import { Button } from '../../../../components/Button';
import { ListSkeleton } from '../../../../components/ListSkeleton';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme/theme';

function ListMessage({ title, message, children }) {
  return (
    <View style={styles.message}>
      <Text variant="label" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

function ListFooter({ query, isEmpty, noun }) {
  if (query.isLoadingError || query.isFetchNextPageError) {
    const retryRequest = query.isLoadingError ? query.refetch : query.fetchNextPage;
    return (
      <ListMessage title={`We couldn't load the ${noun}`} message={getErrorMessage(query.error)}>
        <Button variant="link" label="Try again" onPress={() => retryRequest()} />
      </ListMessage>
    );
  }
  if (query.isPending || query.isFetchingNextPage) {
    return <ListSkeleton hasAvatars hasGutter={false} leadingSize={36} />;
  }
  return isEmpty && <ListMessage title={`No ${noun} yet`} message="Yours could be the first." />;
}

/** The list of likes or comments, with the loading, empty and error states of `query`. */
export function ReactionList({ query, noun, data, ...listProps }) {
  return (
    <FlatList
      data={data}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={<ListFooter query={query} isEmpty={data.length === 0} noun={noun} />}
      onEndReached={() => loadNextPage(query)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  message: { gap: spacing.xs, paddingRight: spacing.md, paddingVertical: spacing.xxl },
});
