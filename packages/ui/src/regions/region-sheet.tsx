import type { Region } from '@milestones/atlas/atlas';
import type { LocalDate } from '@milestones/core/time/local-time';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/button';
import { Card } from '../components/card';
import { DateField, requireDate } from '../components/date-field';
import { Loaded } from '../components/loaded';
import { Sheet } from '../components/sheet';
import { Stack } from '../components/stack';
import { Text } from '../components/text';
import { useAction } from '../state/action';
import { useApp } from '../state/app';
import { useToast } from '../state/overlays';
import { RegionEmblem } from './region-emblem';
import { RegionPicture } from './region-picture';
import { useVisited } from './use-visited';
import { VisitDetails } from './visit-details';

interface Props {
  region: Region;
  onClose(): void;
  /** Given where there is a map behind the sheet. */
  onShow?: (region: Region) => void;
}

const styles = StyleSheet.create({ status: { flexGrow: 1, flexShrink: 1, flexBasis: 80 } });

export function RegionSheet({ region, onClose, onShow }: Props): ReactElement | null {
  const { level, code, name } = region;
  const { regions } = useApp();
  const toast = useToast();
  const [date, setDate] = useState<LocalDate | null>(null);
  const read = useVisited(null);
  const isThis = (each: { region: Region }): boolean =>
    each.region.level === level && each.region.code === code;
  const [visit, days] = [read.data?.visits.find(isThis), read.data?.days.find(isThis)];

  const remove = useAction(async () => {
    const undo = await regions.remove(level, code);
    onClose();
    toast.show(`Visit to ${name} deleted`, undo);
  });
  const add = useAction(async () => {
    const { undo } = await regions.addByHand(level, code, requireDate(date, 'date'));
    onClose();
    toast.show(`${name} added`, undo);
  }, ['date']);

  // Opening before the read is in would make the sheet jump to its height.
  if (read.isPending) return null;
  const footer = visit ? (
    <Button label="Delete visit" variant="secondary" icon={Trash} busy={remove.busy} onPress={remove.run} />
  ) : (
    <Button label="I’ve been here" busy={add.busy} onPress={add.run} />
  );
  return (
    <Sheet title={name} onClose={onClose} footer={read.isSuccess && footer}>
      <Loaded read={read}>
        {() => (
          <>
            <Stack row wrap gap="md">
              <RegionEmblem region={region} visited={visit !== undefined} />
              <Stack style={styles.status}>
                <Text variant="strong">{visit ? 'Visited' : 'Not visited'}</Text>
                {region.countedApart && (
                  <Text variant="caption" tone="muted">
                    {level === 'us_state' ? 'Not one of the 50 states' : 'Counted as a territory'}
                  </Text>
                )}
              </Stack>
              {onShow && (
                <Button label="Show on map" variant="quiet" icon={MapIcon} onPress={() => onShow(region)} />
              )}
            </Stack>
            {visit ? (
              <VisitDetails visit={visit} days={days} />
            ) : (
              <>
                <Card flush>
                  <RegionPicture region={region} />
                </Card>
                <DateField
                  label="Date of your visit"
                  value={date}
                  onChange={setDate}
                  {...add.field('date')}
                />
                <Text variant="caption" tone="muted">
                  The visit is placed at the main town, and counts towards your records too.
                </Text>
              </>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
