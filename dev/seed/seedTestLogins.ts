import {applyWrites, type RecordWrite} from '@aotoji/books/books';
import {getJapanDate, getYear} from '@aotoji/books/dates';
import {createYearSettings} from '@aotoji/books/years';
import {insertUser} from '../../backend/auth/users';
import type {BackendContext} from '../../backend/context';
import {saveFile} from '../../backend/evidence/fileStore';
import {seedBooks} from '../backend/seedBooks';
import {buildBooksFromYearFile, type YearFileEntry} from '../books/yearFile';
import {renderReceipt} from '../receipts/renderReceipt';
import {buildSampleYear} from './sampleYear';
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
    applyWrites(books, [
      ...evidenceWrites,
      {collection: 'yearSettings', record: createYearSettings(year + 1)},
    ]),
  );
}

/** Creates each test login that the database lacks, and leaves existing ones as they are. */
export async function seedTestLogins(context: BackendContext): Promise<void> {
  const {pool, getNow} = context;
  const year = getYear(getJapanDate(getNow()));

  async function createMissingUser(
    email: string,
    tier: string,
    source: string,
  ): Promise<string | null> {
    const {rowCount} = await pool.query('SELECT FROM users WHERE email = $1', [email]);
    if (rowCount !== 0) return null;
    const userId = await insertUser(pool, email, TEST_LOGIN_PASSWORD);
    await pool.query('UPDATE users SET plan_tier = $2, plan_source = $3 WHERE id = $1', [
      userId,
      tier,
      source,
    ]);
    return userId;
  }

  await createMissingUser(TEST_LOGINS.free.email, 'free', 'none');
  const premiumUserId = await createMissingUser(TEST_LOGINS.premium.email, 'premium', 'store');
  if (premiumUserId) await seedSampleYear(context, premiumUserId, year - 1);
  const webUserId = await createMissingUser(TEST_LOGINS.web.email, 'standard', 'web');
  if (webUserId)
    await seedBooks(
      context,
      webUserId,
      buildBooksFromYearFile({
        business: {name: 'くるみ坂商店', year, taxStatus: 'general'},
        entries: [],
      }),
    );
}
