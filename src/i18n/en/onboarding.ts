import type {onboarding as ja} from '../ja/onboarding';

export const onboarding: typeof ja = {
  firstSync: 'Syncing your books…',
  step: 'Step {{step}} of {{stepCount}}',
  business: {
    title: 'Tell us about your business',
    subtitle: 'You can change the name and tax status later in Settings.',
    name: 'Business name, or your own',
    namePlaceholder: 'For example, Komorebi Design',
    year: 'Which year do you start with?',
    thisYear: '{{year}} (this year)',
    thisYearHint: 'Record from this year on',
    lastYear: '{{year}} (last year)',
    lastYearHint: 'For the return due this spring. This year is opened too',
    sideBusinessNote:
      'A very small side business may count as miscellaneous income, which has no blue return.',
  },
  tax: {
    title: 'Do you pay consumption tax?',
    subtitle:
      'You are usually exempt if you are not a registered invoice issuer and sales two years ago were ¥10 million or less.',
    statuses: {
      exempt: 'Exempt',
      general: 'Taxable, general method',
      simplified: 'Taxable, simplified method',
    },
    statusHints: {
      exempt: 'You file no consumption tax return',
      general: 'You pay the tax collected less the tax paid',
      simplified: 'You elected to compute tax from sales alone',
    },
    category: 'Type of business',
    categories: {
      '1': '1: Wholesale',
      '2': '2: Retail; farming and fishing for food',
      '3': '3: Manufacturing and construction',
      '4': '4: Restaurants and others',
      '5': '5: Services (most freelancers)',
      '6': '6: Real estate',
    },
    homeRent: 'I work from a rented home',
    homeRentHint: 'Rent on a home carries no consumption tax',
  },
  opening: {
    title: 'Balances on 1 January {{year}}',
    subtitle:
      'If you opened during the year, use that day’s balances. Leave blank what you do not know.',
    addAccount: 'Add another balance',
    toggleSign: 'Switch between plus and minus',
    negativeAsset: 'Recorded as below zero, like an overdraft',
    negativeLiability: 'Minus means that you overpaid. Enter what you owe without it',
    capital: 'Owner’s capital (元入金)',
    capitalTooLarge: 'The capital is over the limit of {{max}}. Check the amounts.',
    capitalHint: 'What the business has, less what it owes.',
  },
  finish: 'Start my books',
  startYear: {
    laterMessage:
      'Balances carry over from {{previousYear}}, which stays editable until you close it.',
    earlierMessage:
      'Change the opening balances to those of 1 January {{year}}. The balances that {{nextYear}} starts with will then follow from your {{year}} entries.',
    taxTitle: 'Consumption tax in {{year}}',
    started: 'The books for {{year}} are open',
  },
};
