import type {check as ja} from '../ja/check';

export const check: typeof ja = {
  title: 'Pre-filing check',
  readiness: {
    daysLeft: 'Due {{date}} · days left: {{count}}',
    dueToday: 'Due today, {{date}}',
    deadline: 'Filing deadline: {{date}}',
    remaining: '{{total}} to go',
    ready: 'Ready to file',
    clearSoFar: 'All clear so far',
    counts: 'To fix {{errors}} · To check {{warnings}} · Resolved {{resolved}}',
    passed: '{{passed}} of {{total}} checks passed',
  },
  allClear: {
    title: 'Nothing left to look at',
    message: 'All {{count}} checks passed. The reports have the totals to copy onto your return.',
    openReports: 'See the reports',
  },
  closedYear: '{{year}} is closed. To fix anything, reopen it on the Year-end screen.',
  mustFix: 'Must fix',
  none: 'None',
  seeOthers: 'See {{total}} more',
  group: {
    emptyTitle: 'This check has passed',
    emptyMessage: 'It runs again whenever your books change.',
    backToCheck: 'Back to the check',
  },
  checks: {
    needsReview: 'Needs review',
    amountUnconfirmed: 'Amount unconfirmed',
    noEvidence: 'No evidence',
    duplicate: 'Possible duplicate',
    unpostedDrafts: 'Drafts not posted',
    unbalancedEntry: 'Unbalanced entry',
    unappliedChange: 'Change not applied',
    receiptMismatch: 'Differs from its receipt',
    negativeBalance: 'Balance below zero',
    wrongSide: 'An entry seems missing',
    oldReceivable: 'Long-unpaid invoice',
    openSuspense: 'Money not accounted for',
    paymentAsSale: 'Sale counted twice',
    netOfWithholding: 'Sale net of withholding',
    nonBusinessIncome: 'Not business income',
    paymentAsExpense: 'Expense counted twice',
    privateExpense: 'Not a business expense',
    loanPrincipal: 'Loan repayment expensed',
    depositExpensed: 'Deposit expensed',
    topUpExpensed: 'Top-up expensed',
    cardBillExpensed: 'Card bill expensed',
    missingMonth: 'A month is missing',
    digitSlip: 'Possible digit slip',
    oddAccount: 'Unusual account',
    excessMiscellaneous: 'Too much in Miscellaneous',
    likelyFixedAsset: 'Likely fixed asset',
    wrongTaxCategory: 'Wrong tax category',
    oddTaxCategory: 'Unusual tax category',
    salesThreshold: 'Sales over ¥10 million',
    yearEndStep: 'Year-end steps',
    depreciationMethod: 'Depreciation method',
    assetLedger: 'Asset ledger differs',
  },
  causes: {
    doubtfulReading: {
      problem: 'Part of this receipt could not be read.',
      advice: 'The amount or the year could be wrong. Compare it with the photo, then post it.',
    },
    flaggedForReview: {
      problem: 'This has not been reviewed yet.',
      advice: 'A mistake here changes your return. Check the date, amount and account.',
    },
    amountUnconfirmed: {
      problem: 'The amount is not confirmed.',
      advice: 'Your totals are not right until it is. Enter the amount on the receipt or invoice.',
    },
    noEvidence: {
      problem: 'No receipt or invoice for “{{payee}}” ({{amount}}; entries: {{total}}).',
      advice:
        'An expense without proof can be disallowed. Attach a photo or file, or mark it resolved if you keep the paper.',
    },
    fareWithoutEvidence: {
      problem: 'No receipts for “{{payee}}” ({{amount}}; trips: {{total}}).',
      advice:
        'Trains and buses give none, so a record of the date, route and purpose is enough. If it is right, mark it resolved.',
    },
    similarEntries: {
      problem: 'Two similar entries have the same amount and close dates.',
      advice: 'If they are one transaction, it is counted twice. Merging keeps all evidence.',
    },
    sameDocument: {
      problem: 'Two entries come from the same photo or file.',
      advice: 'If they are one transaction, it is counted twice. Merging keeps all evidence.',
    },
    copyOfClosedEntry: {
      problem: 'A closed year seems to hold the same transaction.',
      advice:
        'A closed entry cannot be merged. If they are the same, open this year’s and delete it.',
    },
    unpostedDrafts: {
      problem: 'Drafts waiting: {{total}}.',
      advice: 'Drafts are left out of every total. Post or discard each one.',
    },
    unbalancedEntry: {
      problem: 'Debits and credits differ by {{amount}}.',
      advice: 'Your statements will not add up. Open the entry and make the two sides equal.',
    },
    lostChange: {
      problem: 'A change made on {{date}} clashed with one from another device.',
      advice: 'The other device’s version is in effect. If this one is right, apply it again.',
    },
    rejectedChange: {
      problem: 'A change made on {{date}} was refused when it synced.',
      advice:
        'It is not in your books. If its year was closed, reopen the year and apply it again.',
    },
    receiptMismatch: {
      problem: 'It is booked at {{actual}}, but the receipt says {{expected}}.',
      advice:
        'An amount unlike its evidence is hard to defend. If you left out private items, mark it resolved.',
    },
    negativeCash: {
      problem: '{{account}} falls to {{actual}} on {{date}} (largest shortfall: {{amount}}).',
      advice:
        'Negative cash discredits your books. Did you pay privately, miss a withdrawal or a sale, or mistype a date?',
    },
    negativeBank: {
      problem: '{{account}} falls to {{actual}} on {{date}} (largest shortfall: {{amount}}).',
      advice:
        'A missing deposit may be a missing sale. Compare with your bank statement, and check the opening balance.',
    },
    overpaidLiability: {
      problem: '{{amount}} more was paid out of {{account}} than was ever owed.',
      advice:
        'The bill or loan behind it is missing, so expenses or balances are off. Add it, or the opening balance.',
    },
    negativeAsset: {
      problem: '{{amount}} more left {{account}} than ever went in.',
      advice:
        'It would be negative on your statement. Add the invoice or top-up behind it, or the opening balance.',
    },
    overpaidByCustomer: {
      problem: '“{{payee}}” paid {{amount}} more than you invoiced.',
      advice:
        'A missing sale is unreported income. Add the sale, or book a prepayment to Advances received.',
    },
    overpaidToSupplier: {
      problem: 'You paid “{{payee}}” {{amount}} more than they billed.',
      advice: 'A missing bill understates expenses, so you overpay tax. Enter that bill.',
    },
    oldReceivable: {
      problem: '{{amount}} invoiced to “{{payee}}” is unpaid after 90 days.',
      advice:
        'It is taxed even if unpaid. Look for a deposit that you did not enter, or chase the customer.',
    },
    oldOpeningReceivable: {
      problem: '{{amount}} of the receivables brought forward is still open.',
      advice:
        'If its payment was booked as a new sale, it is taxed twice. Check the year’s first deposits and the opening balance.',
    },
    openSuspense: {
      problem: '{{amount}} in {{account}} has not been settled.',
      advice:
        'Until it is, it counts as neither expense nor income. Decide what it was and move it to that account.',
    },
    paymentAsSale: {
      problem: 'A {{amount}} payment of an invoice was booked as a new sale.',
      advice: 'The sale is counted twice, so you overpay tax. Make it the invoice’s payment.',
    },
    netOfWithholding: {
      problem: '{{actual}} is exactly a {{expected}} fee less withheld income tax.',
      advice:
        'A sale is booked before withholding. Once fixed, you can claim the {{amount}} already paid.',
    },
    withholdingAbsent: {
      problem: 'This client usually withholds tax, but not on this {{actual}} sale.',
      advice:
        'If you booked what you received, you cannot claim the tax already paid. Compare it with the invoice.',
    },
    interestAsRevenue: {
      problem: 'Interest or a dividend of {{amount}} is in {{account}}.',
      advice: 'It was taxed at source and is not business income. Move it to {{expectedAccount}}.',
    },
    taxRefundAsRevenue: {
      problem: 'A tax refund of {{amount}} is in {{account}}.',
      advice:
        'It is your own money coming back, and would be taxed again. Move it to {{expectedAccount}}.',
    },
    privateIncomeAsRevenue: {
      problem: '{{amount}} of private money is in {{account}}.',
      advice:
        'Salary, pensions, benefits and your own savings are not business income. Move it to {{expectedAccount}}.',
    },
    loanAsRevenue: {
      problem: 'A loan of {{amount}} is in {{account}}.',
      advice: 'Borrowed money is not income and is not taxed. Move it to {{expectedAccount}}.',
    },
    paymentAsExpense: {
      problem: 'A {{amount}} payment of a bill was booked to {{account}} again.',
      advice:
        'The expense is counted twice, so more tax falls due later. Move it to {{expectedAccount}}.',
    },
    privateTax: {
      problem: 'Personal tax of {{amount}} is in {{account}}.',
      advice:
        'Income and resident taxes are not deductible, so more tax would fall due later. Move it to {{expectedAccount}}.',
    },
    staffTax: {
      problem: '{{amount}} of tax withheld from others is in {{account}}.',
      advice: 'It was already expensed as part of their pay. Move it to {{expectedAccount}}.',
    },
    fine: {
      problem: 'A fine or penalty of {{amount}} is in {{account}}.',
      advice: 'It is not deductible even if incurred at work. Move it to {{expectedAccount}}.',
    },
    personalDeduction: {
      problem: '{{amount}} of personal pension, insurance or the like is in {{account}}.',
      advice:
        'It is not an expense, though most such payments are personal deductions on your return. Move it to {{expectedAccount}}.',
    },
    ownPay: {
      problem: '{{amount}} of your own pay is in {{account}}.',
      advice: 'What an owner takes is profit, not an expense. Move it to {{expectedAccount}}.',
    },
    livingCost: {
      problem: '{{amount}} of living costs is in {{account}}.',
      advice:
        'Only what your work needs is an expense. If it was private, move it to {{expectedAccount}}.',
    },
    loanPrincipal: {
      problem: 'A whole instalment of {{amount}} is in {{account}}.',
      advice:
        'Only the interest is an expense. Split off the principal shown on your repayment schedule.',
    },
    depositExpensed: {
      problem: 'A security deposit is in {{account}}.',
      advice:
        'Money that you will get back is not an expense. Move the refundable part to {{expectedAccount}}.',
    },
    topUpExpensed: {
      problem: 'A top-up of {{amount}} is in {{account}}.',
      advice:
        'The expense is the ride or purchase, so this counts it twice. Move it to {{expectedAccount}}.',
    },
    cardBillExpensed: {
      problem: 'A card bill of {{amount}} is in {{account}}.',
      advice:
        'Its purchases were expensed when you made them, so this counts them twice. Move it to {{expectedAccount}}.',
    },
    cardBillUnitemized: {
      problem: 'A card bill of {{amount}} was expensed as one sum.',
      advice:
        'It hides what was bought and may include private spending. Import the card statement, and this bill can then be fixed.',
    },
    missingMonth: {
      problem: 'The monthly cost for “{{payee}}” in {{account}} is missing in {{month}}.',
      advice: 'A forgotten expense means overpaid tax. Add it if you paid it.',
    },
    digitSlip: {
      problem: 'It is usually about {{expected}}, but this one is {{actual}}.',
      advice: 'One digit changes your profit a lot. Compare it with the invoice or receipt.',
    },
    oddAccount: {
      problem: 'This payee is always in {{expectedAccount}}, but once in {{account}}.',
      advice: 'Keeping one cost in one account makes your statement’s lines right.',
    },
    excessMiscellaneous: {
      problem: 'Miscellaneous holds {{amount}}, over a tenth of your expenses.',
      advice:
        'Large unexplained costs draw the tax office’s attention. Move them to accounts that fit.',
    },
    likelyFixedAsset: {
      problem: 'A purchase of {{amount}} is in {{account}}.',
      advice:
        'One item of ¥100,000 or more must be registered as a fixed asset. A special rule may still let you deduct it this year.',
    },
    untaxedItem: {
      problem: 'An untaxed item in {{account}} is marked “{{actualTaxCategory}}”.',
      advice: 'It distorts your consumption tax. Change it to “{{expectedTaxCategory}}”.',
    },
    standardRateItem: {
      problem: 'Something outside the reduced rate is marked “{{actualTaxCategory}}”.',
      advice:
        '8% is only for newspapers and food, not alcohol or eating in. Change it to “{{expectedTaxCategory}}” to get the tax right.',
    },
    reducedRateItem: {
      problem: 'Takeaway food is marked “{{actualTaxCategory}}”.',
      advice:
        'It changes your consumption tax. If the receipt or invoice says 8%, change it to “{{expectedTaxCategory}}”.',
    },
    oddTaxCategory: {
      problem: 'It is usually “{{expectedTaxCategory}}”, but this one is “{{actualTaxCategory}}”.',
      advice:
        'It changes your consumption tax. Compare it with the rate on the invoice or receipt.',
    },
    salesThreshold: {
      problem: 'Taxable sales for this year are {{actual}}.',
      advice:
        'In two years you must file consumption tax, without the special rules for small businesses. Look into the notice and the simplified method.',
    },
    stepMissing: {
      problem: '{{step}} has not been posted.',
      advice: 'The year’s profit is not final without it. Do it before you file.',
    },
    stepOutOfDate: {
      problem: '{{step}} was posted before its figures changed.',
      advice: 'The old calculation gives a wrong profit. Posting again replaces the earlier entry.',
    },
    manualDepreciation: {
      problem: '{{amount}} of depreciation is not in the asset ledger.',
      advice:
        'Your statement will disagree with its schedule. Register the asset and delete the typed entry, or mark this resolved if the asset predates April 2007.',
    },
    methodNotAllowed: {
      problem: 'The method for “{{asset}}” is not allowed, so its expense is wrong.',
      advice: '{{methodProblem}}',
    },
    businessMonthsUnknown: {
      problem: 'If you opened during this year, “{{asset}}” may exceed the small-amount cap.',
      advice: 'Edit the asset and choose your months in business.',
    },
    ledgerDifference: {
      problem: '{{account}} stands at {{actual}}, but the asset ledger has {{expected}}.',
      advice:
        'An asset outside the ledger is never deducted. Look for a missing ledger row, purchase or opening balance.',
    },
  },
  steps: {
    apportion: 'The household share',
    depreciation: 'Depreciation',
    inventory: 'Inventory',
  },
  origins: {
    receipt: 'Receipt',
    statement: 'Statement',
    calendar: 'Calendar',
    typed: 'Typed',
    yearEnd: 'Year-end',
  },
  links: {
    entries: 'See entries',
    review: 'Review',
    edit: 'Edit the entry',
    drafts: 'See drafts',
    attach: 'Attach evidence',
    import: 'Import a statement',
    registerAsset: 'Register the asset',
    assets: 'Open the ledger',
    changeMethod: 'Open the asset',
    inventory: 'Count the stock',
    history: 'See history',
    addEntry: 'Add the entry',
  },
  fixes: {
    merge: 'Merge into one',
    setAmount: 'Enter the amount',
    moveAccount: 'Change the account',
    splitLine: 'Split it off',
    setTaxCategory: 'Change the category',
    grossUp: 'Use the invoice amount',
    settleInvoice: 'Make it a payment',
    payPrivately: 'I paid privately',
    addEntry: 'Add the month',
    postStep: 'Post it now',
    reapplyChange: 'Apply it again',
  },
  fix: {
    apply: 'Apply this fix',
    applied: 'Fixed',
    stale: 'This record has changed in the meantime. Look at the latest version.',
    before: 'Now',
    after: 'After the fix',
    profitChange: 'Effect on profit',
    noChange: 'No change',
    moreEntries: 'More entries changed too: {{total}}.',
    otherRecords:
      'Records other than entries, such as settings, that take this change: {{total}}. {{names}}',
    historyNote: 'This change is recorded in the entry’s history.',
    payPrivatelyHint:
      'These were paid on days when cash fell short. Apply this only if you did pay them yourself. If a withdrawal or sale is missing, enter that instead.',
    account: 'Correct account',
    amount: 'Correct amount',
    part: 'Of which {{name}}',
    withholding: 'tax withheld',
    belowParts: 'Enter more than the parts below ({{amount}}), or correct them.',
    gross: 'Invoice amount, before withholding',
    principal: 'Principal',
    refundable: 'Refundable part',
    amountRange: 'Enter an amount from {{min}} to {{max}}.',
    accountRequired: 'Choose an account.',
    kept: 'Kept',
    voided: 'Deleted',
    evidenceKept: 'Evidence files on the kept entry: {{total}}.',
  },
  resolve: {
    action: 'Mark resolved',
    all: 'Mark all {{total}} resolved',
    notDuplicate: 'Not a duplicate',
    explanation: 'Your books stay as they are. The item returns if its amounts or dates change.',
    errorWarning: 'This includes a definite error. Filing without fixing it gives wrong figures.',
    reason: 'Reason (optional)',
    reasons: {
      correct: 'Checked and correct',
      paper: 'Kept on paper',
      notIssued: 'No receipt is issued',
    },
    done: 'Marked resolved: {{total}}',
  },
  resolved: {
    title: 'Resolved',
    reason: 'Reason: {{reason}}',
    reopen: 'Reopen',
    reopened: 'Reopened',
    emptyTitle: 'Nothing is marked resolved',
    emptyMessage:
      'When an item needs no fix, mark it resolved and it is kept here with your reason.',
  },
};
