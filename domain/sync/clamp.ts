import { getChangeDefinition, type Change } from '@/domain/sync/change';
import type { Timestamp } from '@/domain/time';

function mapChangeTimestamps(change: Change, mapTimestamp: (at: Timestamp) => Timestamp): Change {
  const data = getChangeDefinition(change.kind).mapTimestamps(change.data, mapTimestamp);
  return { ...change, at: mapTimestamp(change.at), data };
}

/**
 * Returns a function that moves the timestamps of `changes` that are after `now` to the present.
 * They keep their order, because a stock count depends on which sales came before it.
 */
export function createClamp(
  changes: Change[],
  now: Timestamp,
  issueTimestamp: () => Timestamp,
): (change: Change) => Change {
  const futureTimestamps = new Set<Timestamp>();
  for (const change of changes) {
    mapChangeTimestamps(change, (at) => {
      if (at > now) futureTimestamps.add(at);
      return at;
    });
  }
  const replacements = new Map([...futureTimestamps].sort().map((at) => [at, issueTimestamp()]));
  return (change) => mapChangeTimestamps(change, (at) => replacements.get(at) ?? at);
}
