import {onboardingEndpoint} from '@aotoji/books/api/onboarding';
import {createTestUser, TEST_NOW} from '../support/backend';
import {openSyncedDevice, openTestDevice} from '../support/device';
import {createBlankJpeg} from '../support/receipts';
import {ACTIONS} from './actions';
import {createFaultyStorage, createRandom, injectNetworkFaults} from './faults';
import {assertInvariants} from './invariants';

const DEVICE_COUNT = 3;
const STEP_COUNT = 60;
const FIRST_YEAR = 2025;
const DAY_MS = 86_400_000;
const CLOCK_ERRORS_MS = [0, 0, -400 * DAY_MS, -60_000, DAY_MS, 3650 * DAY_MS];

const ACTION_WEIGHTS = {
  createEntry: 4,
  editEntry: 6,
  deleteEntry: 1,
  photographReceipt: 2,
  confirmDraft: 2,
  syncRecords: 8,
  processEvidence: 3,
  closeYear: 2,
  reopenYear: 1,
  deliverDelayedRequest: 2,
};
const WEIGHTED_ACTION_NAMES = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);
const STORAGE_FAULTS = ['full', 'crashAfterWrite', ...Array(10).fill('none')];

/** Failures that the app reports to the user or retries. Any other fails the simulation. */
const EXPECTED_ERROR_CODES = [
  'network_unreachable',
  'storage_failed',
  'year_closed',
  'device_out_of_date',
];

function ignoreExpectedError(error) {
  if (!EXPECTED_ERROR_CODES.includes(error.code)) throw error;
}

async function settleDevices(devices) {
  for (const device of devices) {
    await device.processEvidence();
    await device.sync();
  }
  for (const device of devices) {
    await device.sync();
    await device.localBooks.loadYear(FIRST_YEAR);
  }
}

/**
 * Three devices of one user act at random under network, storage and clock faults, on the real
 * sync code and backend. Rejects if an invariant fails. Returns counts of what happened.
 */
export async function simulateSeed(backend, seed: number) {
  const random = createRandom(seed);
  const photo = await createBlankJpeg(8, 8);
  const user = await createTestUser(backend, {tier: 'premium', isOnboarded: false});
  await user.api.call(onboardingEndpoint, {
    name: 'Simulation',
    year: FIRST_YEAR,
    taxStatus: 'exempt',
  });
  const pickClockTime = () => new Date(TEST_NOW.getTime() + random.pickItem(CLOCK_ERRORS_MS));
  const devices = await Promise.all(
    Array.from({length: DEVICE_COUNT}, () =>
      openSyncedDevice(user, {storage: createFaultyStorage(), now: pickClockTime()}),
    ),
  );
  const delayedRequests = [];
  const savedMarkers = [];

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const deviceIndex = random.pickInteger(DEVICE_COUNT);
    const device = devices[deviceIndex];
    const marker = `step${stepIndex}`;
    const api = injectNetworkFaults(device.api, random, delayedRequests);
    const storageFault = random.pickItem(STORAGE_FAULTS);
    if (storageFault !== 'none')
      device.storage.scheduleFault({kind: storageFault, writesUntilFault: random.pickInteger(2)});

    const runAction = ACTIONS[random.pickItem(WEIGHTED_ACTION_NAMES)];
    const isSaved = await runAction({device, api, random, marker, photo, delayedRequests}).catch(
      ignoreExpectedError,
    );
    if (isSaved) savedMarkers.push(marker);

    device.storage.scheduleFault(null);
    if (storageFault === 'crashAfterWrite' || random.pickInteger(10) === 0) {
      devices[deviceIndex] = await openTestDevice(user, {
        storage: device.storage,
        files: device.files,
        now: pickClockTime(),
      });
    }
  }

  await settleDevices(devices);
  await assertInvariants({
    backend,
    user,
    devices,
    savedMarkers,
    newDevice: await openSyncedDevice(user),
  });
  const conflicts = devices.flatMap(device => device.localBooks.getState().conflicts);
  const countChanges = (reason: string) =>
    new Set(conflicts.filter(conflict => conflict.reason === reason).map(({changeId}) => changeId))
      .size;
  return {
    saved: savedMarkers.length,
    lostToConflict: countChanges('lost'),
    rejected: countChanges('year_closed'),
  };
}
