import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { uniformInt } from "pure-rand/distribution/uniformInt";

/** Repeatable choices. */
export function seededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const below = (count) => uniformInt(generator, 0, count - 1);
  return { below, pick: (items) => items[below(items.length || 1)], chance: (percent) => below(100) < percent };
}
