import type { Region, RegionLevel } from '@milestones/atlas/atlas';
import type { Period } from '@milestones/core/time/period';
import { useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { FirstSteps } from '../components/first-steps';
import { Loaded } from '../components/loaded';
import { PeriodPicker } from '../components/period-picker';
import { Screen } from '../components/screen';
import { SearchField } from '../components/search-field';
import { Segmented, type Choice } from '../components/segmented';
import { Select } from '../components/select';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import type { ScreenProps } from '../navigation/routes';
import { ShareButton } from '../share/share-button';
import { useApp } from '../state/app';
import { SPACE } from '../theme/metrics';
import { LEVELS, PLURALS, readLink } from './levels';
import { ListHeading } from './list-heading';
import { listRegions, type ListItem, type Order } from './region-list';
import { RegionRow } from './region-row';
import { RegionSheet } from './region-sheet';
import { RegionsMap } from './regions-map';
import { RegionsTally } from './regions-tally';
import { useVisited } from './use-visited';

const ORDERS: Choice<Order>[] = [
  { value: 'date', label: 'Newest first' },
  { value: 'days', label: 'Most days' },
  { value: 'name', label: 'By name' },
];
/** On the button, which shares a line with the search. */
const ORDERS_IN_SHORT: Record<Order, string> = { date: 'Date', days: 'Days', name: 'Name' };

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.xl },
  padded: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  levels: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  tally: { paddingTop: SPACE.sm },
  finder: { alignItems: 'stretch' },
  search: { flexGrow: 1, flexBasis: 140 },
  hidden: { display: 'none' },
});

const ofLevel = <T extends { region: Region }>(all: readonly T[], level: RegionLevel): T[] =>
  all.filter(({ region }) => region.level === level);

export function RegionsScreen({ route: { params } }: ScreenProps<'Regions'>): ReactElement {
  const catalog = useApp().atlas.regions;
  const link = readLink(catalog, params);
  const [followed, setFollowed] = useState(params);
  const [level, setLevel] = useState(link.level);
  const [open, setOpen] = useState(link.region);
  const [focus, setFocus] = useState<Region | null>(null);
  const [period, setPeriod] = useState<Period | null>(null);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<Order>('date');
  const list = useRef<FlatList<ListItem>>(null);
  useScrollToTop(list);

  function changeLevel(next: RegionLevel): void {
    setLevel(next);
    setFocus(null);
  }

  if (params !== followed) {
    setFollowed(params);
    changeLevel(link.level);
    // Either could hide the region that the link is about.
    setPeriod(null);
    setQuery('');
    setOpen(link.region);
  }

  const read = useVisited(period);
  const visits = useMemo(() => ofLevel(read.data?.visits ?? [], level), [read.data, level]);
  const regions = catalog.list(level);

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
      actions={visits.length > 0 && <ShareButton type="regions" level={level} period={period} />}
    >
      <Loaded read={read}>
        {(shown) => (
          <FlatList
            ref={list}
            data={listRegions({ regions, visits, days: ofLevel(shown.days, level) }, query, order)}
            // A browser tells the list of a row's new size but not of its new place, and it would then draw them all.
            keyExtractor={({ key }, index) => `${index} ${key}`}
            initialNumToRender={6}
            windowSize={3}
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
                    level={level}
                    visits={visits}
                    selected={open}
                    focus={focus}
                    onSelect={setOpen}
                    onFocus={setFocus}
                  />
                  <Stack gap="md" style={[styles.padded, styles.tally]}>
                    <RegionsTally {...{ level, regions, visits }} period={shown.period} />
                    {shown.visits.length === 0 && !shown.period ? (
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
                <Stack row wrap gap="sm" style={[styles.padded, styles.finder]}>
                  <View style={styles.search}>
                    <SearchField
                      compact
                      label={`Search ${PLURALS[level]}`}
                      value={query}
                      onChangeText={search}
                    />
                  </View>
                  {visits.length > 1 && (
                    <Select
                      label="Sort"
                      options={ORDERS}
                      value={order}
                      shown={ORDERS_IN_SHORT[order]}
                      onChange={setOrder}
                    />
                  )}
                </Stack>
              </>
            }
            ListEmptyComponent={
              <EmptyState icon={SearchX} title={`No ${PLURALS[level]} match “${query.trim()}”`}>
                <Button label="Show them all" variant="secondary" onPress={() => search('')} />
              </EmptyState>
            }
            renderItem={({ item }) =>
              item.type === 'heading' ? (
                <ListHeading visited={item.visited} period={shown.period} />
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
