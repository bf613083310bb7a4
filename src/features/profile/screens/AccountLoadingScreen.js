import { StyleSheet } from 'react-native';

import { BrandMark } from '../../../components/BrandMark';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useAccountQuery } from '../profileQueries';

export function AccountLoadingScreen() {
  const accountQuery = useAccountQuery();
  return (
    <Screen>
      {accountQuery.isError ? (
        <ErrorState title="We couldn't load your account" query={accountQuery} />
      ) : (
        <Skeleton style={styles.center}>
          <BrandMark size={88} />
        </Skeleton>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
