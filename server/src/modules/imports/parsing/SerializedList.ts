const BATCH_SIZE = 500;

export type SerializedBatch = Uint8Array<ArrayBuffer>;

export function deserializeBatch<Item>(batch: SerializedBatch): Item[] {
  return JSON.parse(new TextDecoder().decode(batch));
}

/**
 * An append-only list that keeps its items as batches of UTF-8 JSON. That takes a fraction of the memory of objects,
 * holds no reference to the text that the items were sliced from, and moves between threads without a copy.
 */
export class SerializedList<Item> implements Iterable<Item> {
  length = 0;
  private readonly batches: SerializedBatch[] = [];
  private pendingItems: Item[] = [];

  push(item: Item): void {
    this.length += 1;
    if (this.pendingItems.push(item) === BATCH_SIZE) {
      this.flushPendingItems();
    }
  }

  getBatches(): SerializedBatch[] {
    this.flushPendingItems();
    return this.batches;
  }

  *[Symbol.iterator](): Iterator<Item> {
    for (const batch of this.getBatches()) {
      yield* deserializeBatch<Item>(batch);
    }
  }

  private flushPendingItems(): void {
    if (this.pendingItems.length > 0) {
      this.batches.push(new TextEncoder().encode(JSON.stringify(this.pendingItems)));
      this.pendingItems = [];
    }
  }
}
