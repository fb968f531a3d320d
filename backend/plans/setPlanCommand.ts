import {emailSchema} from '@aotoji/books/api/auth';
import {planTierSchema} from '@aotoji/books/api/plan';
import {z} from 'zod';
import {findUserByEmail, getUser} from '../auth/users';
import {createPool} from '../database/pool';
import {createLogger} from '../logger';
import {setWebPlan} from './changePlan';

const USAGE = `Usage: DATABASE_URL=... npm run set-plan -- EMAIL ${planTierSchema.options.join('|')}`;

async function runSetPlan(): Promise<void> {
  const {data: commandArguments} = z
    .tuple([emailSchema, planTierSchema])
    .safeParse(process.argv.slice(2));
  if (!commandArguments || !process.env.DATABASE_URL) throw new Error(USAGE);
  const [email, tier] = commandArguments;
  const pool = createPool(process.env.DATABASE_URL, createLogger('error'));
  try {
    const user = await findUserByEmail(pool, email);
    if (!user) throw new Error(`No user with email "${email}"`);
    await setWebPlan(pool, user.id, tier, new Date());
    const {planTier, planSource} = await getUser(pool, user.id);
    console.log(`${email}: tier ${planTier}, source ${planSource}`);
    const {rowCount} = await pool.query(
      'SELECT FROM store_subscriptions WHERE user_id = $1 AND expires_at > now()',
      [user.id],
    );
    if (planSource === 'web' && rowCount)
      console.warn('The user also has an active store subscription, which only they can cancel.');
  } finally {
    await pool.end();
  }
}

await runSetPlan().catch((error: Error) => {
  console.error(error.message || error);
  process.exitCode = 1;
});
