import type {Cursor, PullPage, Rejection} from '@aotoji/books/api/sync';
import type {Books, RecordWrite} from '@aotoji/books/books';
import type {Conflict} from '@aotoji/books/revisions/conflicts';
import type {Author, Change} from '@aotoji/books/revisions/revision';
import {ChangeRejectedError} from '@aotoji/books/revisions/validation';
import pLimit from 'p-limit';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  applyLocalWrites,
  applyPullPage,
  applyRejections,
  requeueEvidence,
  requeueSegment,
} from './applyChanges';
import type {EvidenceJob} from './evidenceJob';
import type {RecordReference} from './recordHistory';
import type {LogRow} from './revisionLog';
import type {KeyValueStorage} from './storage';
import {StoredBooks} from './storedBooks';

/** What is durably stored. It changes only after a write has succeeded. */
export interface LocalBooksState {
  books: Books;
  conflicts: readonly Conflict[];
  evidenceJobs: readonly EvidenceJob[];
  pendingChangeCount: number;
  /** Entries of earlier years are not in `books` until loadYear is called. */
  firstLoadedYear: number;
  cursor: Cursor;
  hasCompletedFirstPull: boolean;
  deviceId: string;
}

export interface LocalBooksOptions {
  storage: KeyValueStorage;
  deviceName: string;
  createId: () => string;
  getNow: () => Date;
}

/** Runs inside the write queue, so `books` includes every earlier save. */
export type BuildWrites = (books: Books, author: Author) => readonly RecordWrite[];

export class StorageWriteError extends Error {
  readonly code = 'storage_failed';
}

function toState({shards, log, manifest, evidenceJobs}: StoredBooks): LocalBooksState {
  return {
    books: shards.getBooks(),
    conflicts: log.getConflicts(),
    evidenceJobs,
    pendingChangeCount: Object.values(manifest.log.pendingChangeCounts).reduce(
      (total, count) => total + count,
      0,
    ),
    firstLoadedYear: Math.max(0, ...shards.listUnloadedYears()) + 1,
    cursor: manifest.cursor,
    hasCompletedFirstPull: manifest.hasCompletedFirstPull,
    deviceId: manifest.deviceId,
  };
}

/** The device's copy of one user's books. Saves and pulls run one at a time. */
export class LocalBooks {
  readonly store: StoreApi<LocalBooksState>;
  private readonly runExclusively = pLimit(1);
  /** Null after a failed write: the working copy may then differ from storage. */
  private stored: StoredBooks | null;

  private constructor(
    private readonly options: LocalBooksOptions,
    stored: StoredBooks,
  ) {
    this.stored = stored;
    this.store = createStore(() => toState(stored));
  }

  static async open(options: LocalBooksOptions): Promise<LocalBooks> {
    return new LocalBooks(options, await StoredBooks.open(options.storage, options.createId));
  }

  getState(): LocalBooksState {
    return this.store.getState();
  }

  /**
   * Saves one change atomically. Rejects with ChangeRejectedError or StorageWriteError. `onSaved`
   * runs in the same tick as the state update, so a form that it closes is not rendered again.
   */
  saveChange(buildWrites: BuildWrites, onSaved?: () => void): Promise<void> {
    return this.runWrite(stored => {
      if (!stored.manifest.hasCompletedFirstPull)
        throw new Error('saveChange called before the first pull completed');
      const author = this.createAuthor(stored);
      return applyLocalWrites(stored, buildWrites(stored.shards.getBooks(), author), author);
    }, onSaved);
  }

  /** The books once every write that has already started has ended. */
  readBooks(): Promise<Books> {
    return this.runRead(stored => stored.shards.getBooks());
  }

  /** A record's revisions in order of arrival, lost and rejected ones included. */
  readHistory(reference: RecordReference): Promise<LogRow[]> {
    return this.runRead(async stored => {
      const {getHistory} = await stored.loadHistories([reference]);
      return getHistory(reference)
        .listRows()
        .map(row => ({...row}));
    });
  }

  loadYear(year: number): Promise<void> {
    return this.runRead(async stored => {
      await stored.shards.loadFromYear(year);
      this.store.setState(toState(stored));
    });
  }

  readPendingChanges(revisionLimit: number): Promise<Change[]> {
    return this.runRead(stored => stored.log.readPendingChanges(revisionLimit));
  }

  applyPullPage(page: PullPage): Promise<void> {
    return this.runWrite(stored => applyPullPage(stored, page));
  }

  applyRejections(
    pushedChanges: readonly Change[],
    rejections: readonly Rejection[],
  ): Promise<void> {
    return this.runWrite(stored =>
      applyRejections(stored, pushedChanges, rejections, this.createAuthor(stored)),
    );
  }

  /** The cursor is reset last, so an interrupted run is repeated on the next mismatch. */
  async requeueEverything(): Promise<void> {
    const segmentCount = await this.runRead(stored => stored.manifest.log.segmentCount);
    for (let segmentIndex = 0; segmentIndex < segmentCount; segmentIndex++) {
      await this.runWrite(stored => requeueSegment(stored, segmentIndex));
    }
    await this.runWrite(stored => {
      requeueEvidence(stored);
      stored.manifest.cursor = null;
    });
  }

  updateEvidenceJobs(
    isSelected: (job: EvidenceJob) => boolean,
    fields: Partial<EvidenceJob>,
  ): Promise<void> {
    return this.runWrite(stored => {
      stored.evidenceJobs = stored.evidenceJobs.map(job =>
        isSelected(job) ? {...job, ...fields} : job,
      );
    });
  }

  private createAuthor({manifest}: StoredBooks): Author {
    const {getNow, deviceName, createId} = this.options;
    return {now: getNow().toISOString(), deviceId: manifest.deviceId, deviceName, createId};
  }

  private async reopenStorage(): Promise<StoredBooks> {
    const stored = await StoredBooks.open(this.options.storage, this.options.createId);
    await stored.shards.loadFromYear(this.getState().firstLoadedYear);
    return stored;
  }

  private runRead<Result>(
    read: (stored: StoredBooks) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.runExclusively(async () => {
      this.stored ??= await this.reopenStorage();
      return read(this.stored);
    });
  }

  private runWrite(
    mutate: (stored: StoredBooks) => void | Promise<void>,
    onCommitted?: () => void,
  ): Promise<void> {
    return this.runRead(async stored => {
      try {
        await mutate(stored);
        await stored.commit().catch((cause: unknown) => {
          throw new StorageWriteError(`Storage write failed: ${String(cause)}`);
        });
      } catch (error) {
        // Validation runs before any mutation, so the working copy is still good after it fails.
        if (!(error instanceof ChangeRejectedError)) this.stored = null;
        throw error;
      }
      this.store.setState(toState(stored));
      onCommitted?.();
    });
  }
}
