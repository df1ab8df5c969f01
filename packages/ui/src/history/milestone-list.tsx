import type { HistoryFilter } from '@milestones/core/history/history';
import type { LocalDate } from '@milestones/core/time/local-time';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Loaded } from '../components/loaded';
import { Text } from '../components/text';
import { useFormat } from '../state/format';
import { usePagedRead, useRead } from '../state/read';
import { SPACE } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { EntryRow } from './entry-row';
import { historyItems, sameRun, type HistoryItem, type Run } from './history-items';
import { FoldRow, StepRow } from './run-rows';

/** Entries. The first page only has to fill a screen, and the user is waiting for it. */
const FIRST_PAGE = 30;
const PAGE = 150;

interface Props {
  filter: HistoryFilter;
  header: ReactElement;
  empty: ReactElement;
}

const Entry = memo(EntryRow);

export function MilestoneList({ filter, header, empty }: Props): ReactElement {
  const styles = useStyles();
  const [openRuns, setOpenRuns] = useState<Run[]>([]);
  const pages = usePagedRead(['history', filter], ({ history }, to) =>
    to ? history.list({ ...filter, to }, PAGE) : history.list(filter, FIRST_PAGE),
  );
  const unfolded = useRead(
    ['unfolded', openRuns],
    ({ history }) =>
      Promise.all(openRuns.map(async (run) => ({ run, events: await history.unfold(run.kind, run.date) }))),
    { follows: 'facts', keepPrevious: true },
  );
  const items = useMemo(
    () => historyItems(pages.data?.pages.flatMap((page) => page.entries) ?? [], unfolded.data ?? []),
    [pages.data, unfolded.data],
  );

  const list = useRef<FlashListRef<HistoryItem>>(null);
  useScrollToTop(list);
  // A link can change the filter while the list is scrolled far down.
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [filter.from, filter.to, filter.kind],
  );

  const renderItem = useCallback(({ item }: { item: HistoryItem }): ReactElement => {
    switch (item.type) {
      case 'day':
        return <DayHeading date={item.date} />;
      case 'entry':
        return <Entry entry={item.entry} />;
      case 'step':
        return <StepRow event={item.event} />;
      case 'fold':
        return (
          <FoldRow
            run={item.run}
            hidden={item.hidden}
            open={item.open}
            onToggle={(run) =>
              setOpenRuns((runs) =>
                item.open ? runs.filter((other) => !sameRun(other, run)) : [...runs, run],
              )
            }
          />
        );
    }
  }, []);

  return (
    <FlashList
      ref={list}
      testID="history-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // Otherwise a new record, or a wider filter, would arrive out of sight above the row that was first.
      maintainVisibleContentPosition={{ disabled: true }}
      // It would otherwise fill the screen two rows at a time, and lay out after each.
      overrideProps={{ initialDrawBatchSize: 16 }}
      onEndReachedThreshold={2}
      onEndReached={() => void (pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false }))}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Loaded<unknown> read={unfolded.isError ? unfolded : pages}>
          {() => items.length === 0 && empty}
        </Loaded>
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

function DayHeading({ date }: { date: LocalDate }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <Text role="heading" aria-level={2} variant="control">
        {useFormat().date(date)}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
  footer: { paddingVertical: SPACE.xl },
}));
