// Works through a timer's batch so that one item's failure doesn't hold up the others.
import type { AppContext } from '../config/context';

/** Returns how many items were done. */
export async function runEachDue<Item>(
  app: AppContext,
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<number> {
  let doneCount = 0;
  for (const item of items) {
    try {
      await work(item);
      doneCount += 1;
    } catch (err) {
      app.log.error({ err, item }, 'due work failed');
    }
  }
  return doneCount;
}
