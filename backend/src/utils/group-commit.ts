// Gathers what arrives while one write is under way into the next one, so that a commit's cost is shared.

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface GroupCommit<Item, Result> {
  maxSize: number;
  /** Two items with one key never share a group: the later one starts the next. */
  keyOf(item: Item): string;
  /** Returns one result for each item, in their order. */
  write(items: Item[]): Promise<Result[]>;
}

/** Items are written in the order in which they were added, and a lone one waits for no timer. */
export function createGroupCommit<Item, Result>({
  maxSize,
  keyOf,
  write,
}: GroupCommit<Item, Result>): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let isWriting = false;

  function takeGroup(): Waiting<Item, Result>[] {
    const keys = new Set<string>();
    const end = queue.findIndex(({ item }, index) => index === maxSize || keys.add(keyOf(item)).size === index);
    return queue.splice(0, end === -1 ? queue.length : end);
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      const group = takeGroup();
      try {
        const results = await write(group.map(({ item }) => item));
        group.forEach((waiting, index) => waiting.resolve(results[index] as Result));
      } catch (error) {
        for (const waiting of group) waiting.reject(error);
      }
    }
    isWriting = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (isWriting) return;
      isWriting = true;
      // Whatever else the network has delivered in this turn of the event loop joins the group.
      setImmediate(() => void drain());
    });
}
