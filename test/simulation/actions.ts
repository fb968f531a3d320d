import {closeYearEndpoint, reopenYearEndpoint} from '@aotoji/books/api/years';
import {ensureCounterparty} from '@aotoji/books/counterparties';
import {confirmDrafts, listDraftReviews} from '@aotoji/books/drafts/review';
import {voidEntry} from '@aotoji/books/entries/entries';
import {listClosedYears, listOpenYears} from '@aotoji/books/years';
import {buildExpenseWrite} from '../support/device';

const DATES = ['2025-06-01', '2026-12-31', '2027-01-05'];
const PAYEES = ['みなと交通', '喫茶こもれび', 'つばめ書店'];

function pickPostedEntry({device, random}) {
  return random.pickItem(
    [...device.getBooks().entries.values()].filter(entry => entry.status === 'posted'),
  );
}

async function saveExpense({device, random, marker}, entryId) {
  const {counterpartyId, writes} = ensureCounterparty(device.getBooks(), random.pickItem(PAYEES));
  const fields = {date: random.pickItem(DATES), description: marker, counterpartyId};
  await device.saveWrites(
    ...writes,
    buildExpenseWrite(entryId, 1 + random.pickInteger(50_000), fields),
  );
  return true;
}

async function callYearEndpoint({device, api}, endpoint, pickYear) {
  await device.sync(api);
  const {books, cursor, pendingChangeCount} = device.localBooks.getState();
  const year = pickYear(books);
  if (year) await api.call(endpoint, {year, cursor, pendingChangeCount});
}

/**
 * What a user or the network does in one step. An action that resolves to true has shown the user
 * a successful save of a record whose id or description is the step's unique `marker`.
 */
export const ACTIONS = {
  createEntry: step => saveExpense(step, step.marker),

  async editEntry(step) {
    const entry = pickPostedEntry(step);
    return entry && saveExpense(step, entry.id);
  },

  async deleteEntry(step) {
    const entry = pickPostedEntry(step);
    if (entry) await step.device.saveWrites(voidEntry({...entry, description: step.marker}));
    return entry !== undefined;
  },

  async photographReceipt({device, marker, photo}) {
    await device.addReceipt(marker, photo);
    return true;
  },

  async confirmDraft({device, marker}) {
    const review = listDraftReviews(device.getBooks()).find(({blocker}) => blocker === null);
    if (review)
      await device.localBooks.saveChange(books =>
        confirmDrafts(books, [{...review, entry: {...review.entry, description: marker}}]),
      );
    return review !== undefined;
  },

  syncRecords: ({device, api}) => device.sync(api),
  processEvidence: ({device, api}) => device.processEvidence(api),
  closeYear: step =>
    callYearEndpoint(step, closeYearEndpoint, books =>
      listOpenYears(books).find(year => year < 2027),
    ),
  reopenYear: step =>
    callYearEndpoint(step, reopenYearEndpoint, books => listClosedYears(books).pop()),

  async deliverDelayedRequest({random, delayedRequests}) {
    const [sendRequest] = delayedRequests.splice(random.pickInteger(delayedRequests.length), 1);
    await sendRequest?.();
  },
};
