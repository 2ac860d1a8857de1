/** A new identity for a map, without the cost of copying it. */
export class MapView<Key, Value> implements ReadonlyMap<Key, Value> {
  constructor(private readonly map: ReadonlyMap<Key, Value>) {}

  get size(): number {
    return this.map.size;
  }

  get(key: Key): Value | undefined {
    return this.map.get(key);
  }

  has(key: Key): boolean {
    return this.map.has(key);
  }

  forEach(visit: (value: Value, key: Key, map: ReadonlyMap<Key, Value>) => void): void {
    this.map.forEach(visit);
  }

  keys(): MapIterator<Key> {
    return this.map.keys();
  }

  values(): MapIterator<Value> {
    return this.map.values();
  }

  entries(): MapIterator<[Key, Value]> {
    return this.map.entries();
  }

  [Symbol.iterator](): MapIterator<[Key, Value]> {
    return this.map.entries();
  }
}
