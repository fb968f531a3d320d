import {ApiError} from '@aotoji/books/api/errors';
import {type ReceiptReading, receiptReadingSchema} from '@aotoji/books/records/receiptReading';
import type {BackendContext} from '../context';
import {runTransaction} from '../database/pool';
import {readFile} from '../evidence/fileStore';
import {getCurrentPlan} from '../plans/currentPlan';
import {chargeQuota} from '../plans/quota';

/** Reads a receipt and charges one quota unit, once per fileKey and only on success. */
export async function getPaidReading(
  context: BackendContext,
  userId: string,
  fileKey: string,
): Promise<ReceiptReading> {
  const {pool, reader, getNow} = context;
  // The plan is read first: a concurrent retry that takes the last unit is then found below.
  const plan = await getCurrentPlan(context, userId);
  const {rows} = await pool.query<{reading: ReceiptReading}>(
    'SELECT reading FROM receipt_readings WHERE user_id = $1 AND file_key = $2',
    [userId, fileKey],
  );
  if (rows[0]) return rows[0].reading;

  const quotaError = new ApiError(
    'quota_exceeded',
    `Monthly limit of ${plan.limit} automatic entries reached`,
  );
  if (plan.used >= plan.limit) throw quotaError;

  const reading = receiptReadingSchema.parse(
    await reader.readReceipt(await readFile(pool, userId, fileKey)),
  );
  if (reading.amountYen === null && reading.date === null) {
    throw new ApiError('nothing_read', 'Neither an amount nor a date was found in the file');
  }
  await runTransaction(pool, async transaction => {
    const paidKeys = await chargeQuota(transaction, userId, [`evidence:${fileKey}`], getNow());
    if (paidKeys.size === 0) throw quotaError;
    await transaction.query(
      'INSERT INTO receipt_readings (user_id, file_key, reading) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
      [userId, fileKey, JSON.stringify(reading)],
    );
  });
  return reading;
}
