import type { Region, RegionLevel } from '@milestones/atlas/atlas';
import { rangeOfPeriod, type Period } from '@milestones/core/time/period';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { FirstSteps } from '../components/first-steps';
import { Loaded } from '../components/loaded';
import { PeriodPicker } from '../components/period-picker';
import { Screen } from '../components/screen';
import { SearchField } from '../components/search-field';
import { Segmented } from '../components/segmented';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import type { ScreenProps } from '../navigation/routes';
import { ShareButton } from '../share/share-button';
import { useApp } from '../state/app';
import { useRead } from '../state/read';
import { SPACE } from '../theme/metrics';
import { LEVELS, PLURALS, readLink } from './levels';
import { ListHeading } from './list-heading';
import { listRegions, type ListItem, type Order } from './region-list';
import { RegionRow } from './region-row';
import { RegionSheet } from './region-sheet';
import { RegionsMap } from './regions-map';
import { RegionsTally } from './regions-tally';

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.xl },
  padded: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  levels: { paddingBottom: SPACE.sm },
  tally: { paddingTop: SPACE.sm },
  hidden: { display: 'none' },
});

export function RegionsScreen({ route: { params } }: ScreenProps<'Regions'>): ReactElement {
  const link = readLink(useApp().atlas.regions, params);
  const [followed, setFollowed] = useState(params);
  const [level, setLevel] = useState(link.level);
  const [open, setOpen] = useState(link.region);
  const [focus, setFocus] = useState<Region | null>(null);
  const [period, setPeriod] = useState<Period | null>(null);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<Order>('date');
  const list = useRef<FlatList<ListItem>>(null);

  function changeLevel(next: RegionLevel): void {
    setLevel(next);
    setFocus(null);
  }

  if (params !== followed) {
    setFollowed(params);
    changeLevel(link.level);
    setOpen(link.region);
  }

  const read = useRead(
    ['regions', level, period],
    async ({ regions, atlas }) => {
      const range = period ? rangeOfPeriod(period) : undefined;
      const [everywhere, days] = await Promise.all([regions.visits(range), regions.days(level, range)]);
      const visits = everywhere.filter(({ region }) => region.level === level);
      return {
        level,
        period,
        regions: atlas.regions.list(level),
        visits,
        days,
        nowhere: everywhere.length === 0,
      };
    },
    { follows: 'facts', keepPrevious: true },
  );

  function search(text: string): void {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function showOnMap(region: Region): void {
    setOpen(null);
    setFocus(region);
    search('');
  }

  return (
    <Screen
      title="Regions"
      scroll={false}
      actions={!!read.data?.visits.length && <ShareButton type="regions" level={level} period={period} />}
    >
      <Loaded read={read}>
        {(shown) => (
          <FlatList
            ref={list}
            data={listRegions(shown, query, order)}
            keyExtractor={({ key }) => key}
            initialNumToRender={4}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <>
                <View style={[styles.padded, styles.levels]}>
                  <Segmented label="Regions to show" options={LEVELS} value={level} onChange={changeLevel} />
                </View>
                {/* While searching, the map makes room for the results above the keyboard. */}
                <View style={query !== '' && styles.hidden}>
                  <RegionsMap
                    level={shown.level}
                    visits={shown.visits}
                    selected={open}
                    focus={focus}
                    onSelect={setOpen}
                    onFocus={setFocus}
                  />
                  <Stack gap="lg" style={[styles.padded, styles.tally]}>
                    <RegionsTally {...shown} />
                    {shown.nowhere && !shown.period ? (
                      <>
                        <Text tone="muted" centered>
                          The map fills in as you travel. Tap anywhere you have already been.
                        </Text>
                        <FirstSteps />
                      </>
                    ) : (
                      <PeriodPicker value={period} onChange={setPeriod} />
                    )}
                  </Stack>
                </View>
                <View style={styles.padded}>
                  <SearchField label={`Search ${PLURALS[level]}`} value={query} onChangeText={search} />
                </View>
              </>
            }
            ListEmptyComponent={
              <EmptyState icon={SearchX} title={`No ${PLURALS[level]} match “${query.trim()}”`}>
                <Button label="Show them all" variant="secondary" onPress={() => search('')} />
              </EmptyState>
            }
            renderItem={({ item }) =>
              item.type === 'heading' ? (
                <ListHeading visited={item.visited} period={shown.period} order={order} onOrder={setOrder} />
              ) : (
                <RegionRow region={item.region} visit={item.visit} days={item.days} onPress={setOpen} />
              )
            }
          />
        )}
      </Loaded>
      {open && <RegionSheet key={open.code} region={open} onClose={() => setOpen(null)} onShow={showOnMap} />}
    </Screen>
  );
}
