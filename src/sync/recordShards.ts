import {
  type AnyRecord,
  type Books,
  type Collection,
  EMPTY_BOOKS,
  type RecordWrite,
} from '@aotoji/books/books';
import {getYear} from '@aotoji/books/dates';
import {type DictionaryColumn, encodeColumn, getColumnValue} from './columnCodec';
import {decodeRows, encodeRows} from './rowCodec';
import {type KeyValueStorage, readJsonValues} from './storage';

const MAX_SHARD_ROW_COUNT = 500;
/** At 3 UTF-8 bytes per character this stays well under Android's 2 MB limit per value. */
const MAX_SHARD_LENGTH = 250_000;

interface Shard {
  partition: string;
  index: number;
  records: AnyRecord[];
  /** For each record, the log segments that hold its revisions. */
  segmentIndexes: number[][];
}

interface StoredShard {
  rows: unknown;
  segmentIndexes: DictionaryColumn<number[]>;
}

/** Entries are partitioned by year ("entries/2026"); drafts and other records by collection. */
export function getPartition({collection, record}: RecordWrite): string {
  const isDated = collection === 'entries' && record.status !== 'draft';
  return isDated && record.date !== null ? `entries/${getYear(record.date)}` : collection;
}

function parsePartition(partition: string): {collection: Collection; year: number} {
  const [collection, year = Infinity] = partition.split('/');
  return {collection: collection as Collection, year: Number(year)};
}

function getShardKey({partition, index}: Pick<Shard, 'partition' | 'index'>): string {
  return `records/${partition}/${index}`;
}

/** The current version of each record, in size-bounded shards. Changes are buffered until flush. */
export class RecordShards {
  private readonly loadedShards = new Map<string, Shard[]>();
  private readonly dirtyShards = new Set<Shard>();
  private books = EMPTY_BOOKS;
  /** Copies made since the last getBooks, which may therefore be mutated. */
  private readonly workingCopies = new Map<Collection, Map<string, AnyRecord>>();

  constructor(
    private readonly storage: KeyValueStorage,
    /** Updated in place as shards are added. */
    private readonly shardCounts: Record<string, number>,
  ) {}

  getBooks(): Books {
    if (this.workingCopies.size > 0)
      this.books = {...this.books, ...Object.fromEntries(this.workingCopies)};
    this.workingCopies.clear();
    return this.books;
  }

  isLoaded(partition: string): boolean {
    return this.loadedShards.has(partition) || !(partition in this.shardCounts);
  }

  listUnloadedYears(): number[] {
    return this.listUnloadedPartitions().map(partition => parsePartition(partition).year);
  }

  /** Loads every partition except entries dated before `firstYear`. */
  async loadFromYear(firstYear: number): Promise<void> {
    for (const partition of this.listUnloadedPartitions()) {
      if (parsePartition(partition).year >= firstYear) await this.loadPartition(partition);
    }
  }

  getSegmentIndexes(collection: Collection, id: string): readonly number[] {
    const location = this.locateRecord(collection, id);
    return location?.shard.segmentIndexes[location.rowIndex] ?? [];
  }

  /** The record's old and new partitions must be loaded. */
  putRecord(write: RecordWrite, segmentIndexes: number[]): void {
    const partition = getPartition(write);
    const previousShard = this.removeRow(write.collection, write.record.id);
    const shard =
      previousShard?.partition === partition
        ? previousShard
        : this.findShardWithCapacity(partition);
    shard.records.push(write.record);
    shard.segmentIndexes.push(segmentIndexes);
    this.dirtyShards.add(shard);
    this.getWorkingCopy(write.collection).set(write.record.id, write.record);
  }

  removeRecord(collection: Collection, id: string): void {
    this.removeRow(collection, id);
    this.getWorkingCopy(collection).delete(id);
  }

  /** Serializes the changed shards, splitting any that is too large. */
  flush(): Record<string, string> {
    const values: Record<string, string> = {};
    const queue = [...this.dirtyShards];
    this.dirtyShards.clear();
    for (let shard = queue.pop(); shard; shard = queue.pop()) {
      const rows = encodeRows(parsePartition(shard.partition).collection, shard.records);
      const text = JSON.stringify({
        rows,
        segmentIndexes: encodeColumn(shard.segmentIndexes),
      } satisfies StoredShard);
      if (text.length > MAX_SHARD_LENGTH && shard.records.length > 1)
        queue.push(shard, this.splitShard(shard));
      else values[getShardKey(shard)] = text;
    }
    return values;
  }

  private listUnloadedPartitions(): string[] {
    return Object.keys(this.shardCounts).filter(partition => !this.isLoaded(partition));
  }

  private async loadPartition(partition: string): Promise<void> {
    const {collection} = parsePartition(partition);
    const keys = Array.from({length: this.shardCounts[partition] ?? 0}, (_, index) =>
      getShardKey({partition, index}),
    );
    const storedShards = await readJsonValues<StoredShard>(this.storage, keys);
    const shards = storedShards.map((storedShard, index) => {
      const records = decodeRows(collection, storedShard.rows);
      const segmentIndexes = records.map((_, rowIndex) =>
        getColumnValue(storedShard.segmentIndexes, rowIndex),
      );
      return {partition, index, records, segmentIndexes};
    });
    const recordsById = this.getWorkingCopy(collection);
    for (const shard of shards) {
      for (const record of shard.records) recordsById.set(record.id, record);
    }
    this.loadedShards.set(partition, shards);
  }

  private getWorkingCopy(collection: Collection): Map<string, AnyRecord> {
    const records =
      this.workingCopies.get(collection) ?? new Map<string, AnyRecord>(this.books[collection]);
    this.workingCopies.set(collection, records);
    return records;
  }

  private locateRecord(
    collection: Collection,
    id: string,
  ): {shard: Shard; rowIndex: number} | null {
    const record = (this.workingCopies.get(collection) ?? this.books[collection]).get(id);
    if (!record) return null;
    for (const shard of this.loadedShards.get(getPartition({collection, record} as RecordWrite)) ??
      []) {
      const rowIndex = shard.records.indexOf(record);
      if (rowIndex >= 0) return {shard, rowIndex};
    }
    return null;
  }

  private removeRow(collection: Collection, id: string): Shard | null {
    const location = this.locateRecord(collection, id);
    if (!location) return null;
    location.shard.records.splice(location.rowIndex, 1);
    location.shard.segmentIndexes.splice(location.rowIndex, 1);
    this.dirtyShards.add(location.shard);
    return location.shard;
  }

  private findShardWithCapacity(partition: string): Shard {
    const shards = this.loadedShards.get(partition) ?? [];
    return (
      shards.find(shard => shard.records.length < MAX_SHARD_ROW_COUNT) ?? this.addShard(partition)
    );
  }

  private addShard(partition: string): Shard {
    const shards = this.loadedShards.get(partition) ?? [];
    const shard = {partition, index: shards.length, records: [], segmentIndexes: []};
    this.loadedShards.set(partition, [...shards, shard]);
    this.shardCounts[partition] = shards.length + 1;
    return shard;
  }

  private splitShard(shard: Shard): Shard {
    const middleIndex = Math.floor(shard.records.length / 2);
    const newShard = this.addShard(shard.partition);
    newShard.records = shard.records.splice(middleIndex);
    newShard.segmentIndexes = shard.segmentIndexes.splice(middleIndex);
    return newShard;
  }
}
