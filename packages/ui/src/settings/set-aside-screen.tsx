import type { SetAsideFix } from '@milestones/core/fixes/fixes';
import { FlashList } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plane from 'lucide-react-native/icons/plane';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../components/empty-state';
import { Loaded } from '../components/loaded';
import { Row } from '../components/row';
import { Screen } from '../components/screen';
import { Text } from '../components/text';
import { useNav } from '../navigation/routes';
import { useFormat } from '../state/format';
import { usePlace } from '../state/place';
import { usePagedRead } from '../state/read';
import { SPACE } from '../theme/metrics';

const PAGE = 40;

const REASONS: Record<SetAsideFix['reason'], { icon: LucideIcon; name: string }> = {
  airborne: { icon: Plane, name: 'In the air' },
  spike: { icon: Zap, name: 'An impossible jump' },
  never: { icon: MapPinOff, name: 'You were never here' },
};

const styles = StyleSheet.create({ summary: { padding: SPACE.lg } });

export function SetAsideScreen(): ReactElement {
  const format = useFormat();
  const setAside = usePagedRead(['set-aside'], async (app, cursor) => {
    const offset = Number(cursor);
    const page = await app.fixes.setAside({ offset, limit: PAGE });
    return { ...page, next: offset + PAGE < page.total ? String(offset + PAGE) : null };
  });
  return (
    <Screen title="Positions set aside" scroll={false}>
      <Loaded read={setAside}>
        {({ pages }) =>
          pages[0].total === 0 ? (
            <EmptyState
              icon={MapPinCheck}
              title="Every position counts"
              message="Positions from a flight, impossible jumps and places you were never at would be kept here."
            />
          ) : (
            <FlashList
              data={pages.flatMap((page) => page.fixes)}
              keyExtractor={(fix) => fix.fixId}
              renderItem={({ item }) => <SetAsideRow fix={item} />}
              onEndReachedThreshold={1}
              onEndReached={() =>
                void (setAside.hasNextPage && setAside.fetchNextPage({ cancelRefetch: false }))
              }
              ListHeaderComponent={
                <Text tone="muted" style={styles.summary}>
                  {format.count(pages[0].total, 'position')} kept, but left out of your records, regions and
                  days. Open one to count it anyway.
                </Text>
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function SetAsideRow({ fix }: { fix: SetAsideFix }): ReactElement {
  const format = useFormat();
  const { navigate } = useNav();
  const { icon, name } = REASONS[fix.reason];
  return (
    <Row
      icon={icon}
      title={usePlace(fix).line}
      detail={`${name} · ${format.dateTime(fix)}`}
      onPress={() => navigate('Spot', { fixId: fix.fixId, title: name, setAside: true })}
    />
  );
}
