const CHUNK_SIZE = 500;

/** Receives the completed share, from 0 to 1. Resolving it in a later task lets the screen update. */
export type ReportProgress = (completedShare: number) => Promise<void>;

export async function forEachInChunks<Item>(
  items: Item[],
  visitItem: (item: Item) => void,
  reportProgress: ReportProgress,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    visitItem(item);
    if ((index + 1) % CHUNK_SIZE === 0) await reportProgress((index + 1) / items.length);
  }
}
