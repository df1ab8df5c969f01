import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { explainFailure } from '../state/failure';
import type { Read } from '../state/read';
import { useColors } from '../theme/theme';
import { Button } from './button';
import { EmptyState } from './empty-state';

// Most work is over sooner than this, and a spinner would only flicker.
const PATIENCE_MS = 250;

const styles = StyleSheet.create({
  loading: { flexGrow: 1, minHeight: 96, alignItems: 'center', justifyContent: 'center' },
});

/** Holds back a sign of waiting until there is a wait to speak of. */
export function IfSlow({ children }: { children: ReactNode }): ReactNode {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow && children;
}

export function Loading(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.loading}>
      <IfSlow>
        <ActivityIndicator aria-label="Loading" color={colors.accent} />
      </IfSlow>
    </View>
  );
}

/** Draws a read's data, or else its loading state, or its failure with a way to try again. */
export function Loaded<T>({
  read,
  children,
}: {
  read: Read<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  // A remembered "there is none" is not worth showing while it is being checked.
  if (read.isPending || (read.data === null && read.isFetching && !read.isFetchedAfterMount))
    return <Loading />;
  if (read.isSuccess) return children(read.data);
  return (
    <EmptyState
      icon={TriangleAlert}
      title="This couldn’t be loaded"
      message={explainFailure(read.error, 'Nothing has been lost.')}
    >
      <Button label="Try again" busy={read.isFetching} onPress={() => void read.refetch()} />
    </EmptyState>
  );
}
