import type { Gains, Preview } from './imports';

/** The ticked candidates that would stand afterwards, which leaves out those that only add to a record's past. */
export const gainsOf = ({ records, regions }: Preview): Gains => ({
  records: records.flatMap(({ candidates, record }) => candidates.find(({ id }) => id === record?.id) ?? []),
  regions: regions.filter(({ ticked }) => ticked),
});
