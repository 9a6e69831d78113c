import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type SeededRandom = {
  /** Both bounds are included. */
  drawInteger: (minimum: number, maximum: number) => number;
  drawBoolean: (probability: number) => boolean;
  drawItem: <Item>(items: readonly Item[]) => Item;
  /** Favours the first items, as a shop's sales do. */
  drawPopularItem: <Item>(items: readonly Item[]) => Item;
};

export function createSeededRandom(seed: number): SeededRandom {
  const generator = xoroshiro128plus(seed);
  const drawInteger = (minimum: number, maximum: number): number => uniformInt(generator, minimum, maximum);

  function getItem<Item>(items: readonly Item[], index: number): Item {
    if (items.length === 0) throw new Error('items is empty');
    return items[index] as Item;
  }

  return {
    drawInteger,
    drawBoolean: (probability) => drawInteger(0, 9999) < probability * 10_000,
    drawItem: (items) => getItem(items, drawInteger(0, Math.max(0, items.length - 1))),
    drawPopularItem: (items) =>
      getItem(items, Math.floor((drawInteger(0, 9999) / 10_000) ** 3 * items.length)),
  };
}
