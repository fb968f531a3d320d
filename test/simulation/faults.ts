import {hash} from 'node:crypto';
import {createMemoryStorage} from '../../dev/books/deviceStorage';
import {NetworkError} from '../../src/api/client';

/** The same seed gives the same sequence. */
export function createRandom(seed: number) {
  let drawCount = 0;
  const pickInteger = (limit: number) =>
    hash('sha256', `${seed}/${drawCount++}`, 'buffer').readUInt32BE() % limit;
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(items.length)],
  };
}

/** In-memory storage on which a write, and every write after it, can be made to fail. */
export function createFaultyStorage() {
  const memory = createMemoryStorage();
  let scheduledFault: {kind: string; writesUntilFault: number} | null = null;
  return {
    ...memory,
    /** "full" fails a write; "crashAfterWrite" stores it and then fails. */
    scheduleFault(fault: typeof scheduledFault) {
      scheduledFault = fault;
    },
    async setMany(entries: Record<string, string>) {
      if (!scheduledFault || scheduledFault.writesUntilFault-- > 0) return memory.setMany(entries);
      if (scheduledFault.kind === 'crashAfterWrite') await memory.setMany(entries);
      scheduledFault = {kind: 'full', writesUntilFault: 0};
      throw new Error('Injected storage fault');
    },
  };
}

const NETWORK_FAULTS = [
  'requestLost',
  'responseLost',
  'repeated',
  'delayed',
  ...Array(10).fill('none'),
];

/** Wraps an API client. A delayed request is appended to `delayedRequests`, to be sent later. */
export function injectNetworkFaults(api, random, delayedRequests: (() => Promise<unknown>)[]) {
  async function sendUnreliably(sendRequest) {
    const fault = random.pickItem(NETWORK_FAULTS);
    if (fault === 'delayed') delayedRequests.push(sendRequest);
    if (fault === 'repeated' || fault === 'responseLost') await Promise.allSettled([sendRequest()]);
    if (fault === 'repeated' || fault === 'none') return sendRequest();
    throw new NetworkError(`Injected fault: ${fault}`);
  }
  return {
    call: (...parameters) => sendUnreliably(() => api.call(...parameters)),
    uploadEvidence: (...parameters) => sendUnreliably(() => api.uploadEvidence(...parameters)),
  };
}
