import {applyWrites, type RecordWrite} from '@aotoji/books/books';
import {getJapanDate, getYear} from '@aotoji/books/dates';
import {findUserByEmail, insertUser} from '../../backend/auth/users';
import type {BackendContext} from '../../backend/context';
import {saveFile} from '../../backend/evidence/fileStore';
import {changePlan, setWebPlan} from '../../backend/plans/changePlan';
import {seedBooks} from '../backend/seedBooks';
import {buildBooksFromYearFile, type YearFileEntry} from '../books/yearFile';
import {renderReceipt} from '../receipts/renderReceipt';
import {buildSampleYear, listSampleRecords} from './sampleYear';
import {TEST_LOGIN_PASSWORD, TEST_LOGINS} from './testLogins';

async function renderEvidence(entries: YearFileEntry[]): Promise<Buffer> {
  const items = entries.map(({date, description, lines}) => ({
    date,
    name: description,
    amountYen: lines[0]?.amountYen ?? 0,
  }));
  const [entry] = entries;
  if (entry?.source !== 'ocr')
    return Buffer.from(
      ['日付,摘要,金額', ...items.map(item => Object.values(item).join())].join('\n'),
    );
  return renderReceipt({
    shop: entry.counterparty ?? '',
    date: entry.date,
    items,
    payment: entry.lines.at(-1)?.account === '現金' ? 'cash' : 'card',
  });
}

async function seedSampleYear(
  context: BackendContext,
  userId: string,
  year: number,
): Promise<void> {
  const yearFile = buildSampleYear(year);
  const books = buildBooksFromYearFile(yearFile);
  const evidenceWrites = await Promise.all(
    [...books.evidence.values()].map(async (evidence): Promise<RecordWrite> => {
      const content = await renderEvidence(
        yearFile.entries.filter(entry => entry.evidence === evidence.id),
      );
      const {sha256} = await saveFile(context.pool, userId, evidence.id, {
        content,
        mime: evidence.mime,
      });
      return {collection: 'evidence', record: {...evidence, sha256}};
    }),
  );
  await seedBooks(
    context,
    userId,
    applyWrites(books, [...evidenceWrites, ...listSampleRecords(books, year)]),
  );
}

/** It has no next_read_at, because the local store forgets its subscriptions when it stops. */
async function seedPremiumSubscription(
  {pool, getNow}: BackendContext,
  userId: string,
): Promise<void> {
  await changePlan(pool, userId, getNow(), transaction =>
    transaction.query(
      `INSERT INTO store_subscriptions (store, id, user_id, tier, expires_at, is_test)
       VALUES ('apple', 'seeded', $1, 'premium', '2099-12-31', true)`,
      [userId],
    ),
  );
}

/** Creates each test login that the database lacks, and leaves existing ones as they are. */
export async function seedTestLogins(context: BackendContext): Promise<void> {
  const {pool, getNow} = context;
  const year = getYear(getJapanDate(getNow()));

  async function createMissingUser(email: string): Promise<string | null> {
    return (await findUserByEmail(pool, email))
      ? null
      : insertUser(pool, email, TEST_LOGIN_PASSWORD);
  }

  await createMissingUser(TEST_LOGINS.free.email);
  const premiumUserId = await createMissingUser(TEST_LOGINS.premium.email);
  if (premiumUserId) {
    await seedPremiumSubscription(context, premiumUserId);
    await seedSampleYear(context, premiumUserId, year - 1);
  }
  const webUserId = await createMissingUser(TEST_LOGINS.web.email);
  if (webUserId) {
    await setWebPlan(pool, webUserId, 'standard', getNow());
    await seedBooks(
      context,
      webUserId,
      buildBooksFromYearFile({
        business: {name: 'くるみ坂商店', year, taxStatus: 'general'},
        entries: [],
      }),
    );
  }
}
