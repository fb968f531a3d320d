import type {plan as ja} from '../ja/plan';

export const plan: typeof ja = {
  title: 'Plan',
  current: 'Your current plan',
  usageLabel: 'Used this month',
  usage: '{{used}} / {{limit}}',
  resetsOn: 'Resets on',
  paidUntil: 'Paid until {{date}}',
  explanation:
    'Plans differ only in how many receipts and statement rows are read for you. Typing entries, year-end and reports are unlimited on every plan.',
  tiers: {free: 'Free', standard: 'Standard', premium: 'Premium', vip: 'VIP'},
  tierHints: {
    free: 'If you mostly type entries',
    standard: 'About a receipt a day',
    premium: 'Card and bank statements too',
    vip: 'A whole year in one go',
  },
  monthlyLimit: '{{limit}} a month',
  buy: 'Buy {{tier}}',
  purchased: 'You are now on {{tier}}',
  deferred: '{{tier}} starts at your next renewal',
  restore: 'Restore purchases',
  restored: 'Purchase restored',
  terms:
    'The store shows the price before you pay. A plan renews until you cancel it in the store.',
  cancelInStore:
    'To return to Free, cancel in the store’s subscription settings. You keep your books.',
  purchasesUnavailable:
    'Plans cannot be bought in this version of the app. Past the limit, use Simple entry and attach the photo.',
  readingRefused:
    'You reached this month’s limit, so some receipts were not read. They wait as drafts until next month or a higher limit. To post one now, type it in.',
  stale: 'The server cannot be reached, so these are the last known figures.',
  errors: {
    quota_exceeded: 'You have used this month’s automatic entries. Typing entries is still free.',
    plan_managed_on_web:
      'This plan is managed on the web. Change or cancel it on the website where you bought it.',
    purchase_refused:
      'The store did not confirm the payment, so your plan is unchanged. Once you have paid, tap “Restore purchases”.',
    purchase_owned_by_other_user:
      'This purchase belongs to another account. Sign in with the account that bought it.',
    nothing_to_restore:
      'There is no purchase to restore. Check that this is the store account you paid with.',
    store_unavailable:
      'The store could not be reached. If you have paid, wait a moment and tap “Restore purchases”.',
  },
};
