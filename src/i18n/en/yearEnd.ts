import type {yearEnd as ja} from '../ja/yearEnd';

export const yearEnd: typeof ja = {
  title: 'Year-end',
  profit: 'Profit for {{year}}, before the blue-return deduction',
  progress: '{{doneCount}} of {{stepCount}} done',
  projectedProfit: '{{amount}} once the rest is posted',
  profitEffect: 'Profit {{amount}}',
  findingCount: '{{count}} to look at',
  nextStep: 'Next: {{step}}',
  guide: 'Work from the top. You can run any step again until the year is closed.',
  closedNotice: '{{year}} is closed. To correct it, reopen it from the “Close the year” step.',
  closedYearSettings: '{{year}} is closed. To change this setting, reopen the year under Year-end.',
  runningYearNotice:
    '{{year}} is not over yet. Do these steps in January; you can register assets at any time.',
  businessUseRatio: 'Business use',
  statuses: {notNeeded: 'Not needed', todo: 'To do', done: 'Done', outOfDate: 'Out of date'},
  steps: {
    apportion: {
      title: 'Household share',
      summary: 'Rent, phone (家事按分)',
      explanation:
        'Only the business part of a cost that you share with your home is an expense. Set a percentage, and the year’s private share is taken out in one entry.',
    },
    depreciation: {
      title: 'Fixed assets',
      summary: 'Depreciation (減価償却)',
      explanation:
        'A computer or car of ¥100,000 or more becomes an expense over the years that it lasts. Register it in the ledger, and each year’s amount is worked out for you.',
    },
    inventory: {
      title: 'Inventory',
      summary: 'Count your stock (棚卸)',
      explanation:
        'Only the cost of what you sold is an expense. Opening stock is added to purchases, and closing stock is taken out.',
    },
    check: {title: 'Pre-filing check', summary: 'Find mistakes and gaps'},
    statement: {title: 'Blue-return statement', summary: 'The figures to copy'},
    close: {title: 'Close the year', summary: 'Lock it and roll over'},
  },
  step: {
    effect: 'Effect on profit for {{year}}',
    profitBefore: 'Profit before',
    profitAfter: 'Profit after',
    outOfDate:
      'The figures have changed since you posted this (profit {{amount}}). Posting again replaces the entry and keeps its history.',
    postedEntries: 'Posted entries',
    history: 'Show the entry’s history',
    post: 'Post',
    postAgain: 'Post again',
    posted: 'Posted',
    saveOnly: 'Save only',
  },
  apportion: {
    yearTotal: '{{amount}} for the year',
    businessShare: 'Expense {{amount}}',
    privateShare: 'Private {{amount}}',
    basis: 'Basis for the percentage',
    basisExamples: {
      area: 'Such as 15 m² of 50 m²',
      time: 'Such as 4 days a week',
      distance: 'Such as a mileage log',
    },
    addAccount: 'Add an account',
    emptyTitle: 'No shared costs',
    emptyMessage: 'If you share a cost with your home, add its account and enter a percentage.',
  },
  methods: {
    straightLine: 'Straight line (定額法)',
    decliningBalance: 'Declining balance (定率法)',
    lumpSum3y: 'Lump sum (一括償却)',
    smallAmount: 'Small amount (少額特例)',
  },
  methodHints: {
    straightLine: 'The same amount each year. The default for individuals.',
    decliningBalance: 'More in the early years. Needs a notice to the tax office.',
    lumpSum3y: 'One third a year for three years.',
    smallAmount: 'All of it in the first year of use. The year’s total is capped.',
  },
  methodProblems: {
    notDepreciable: 'Land is not depreciated. Remove it from the ledger.',
    costTooLow:
      'An item under ¥100,000 cannot be a fixed asset. Post it as an expense, such as Supplies.',
    straightLineOnly: 'This kind of asset cannot use this method. Choose straight line.',
    overLumpSumLimit: 'The lump-sum method is for costs under ¥200,000. Choose another method.',
    overSmallAmountLimit:
      'The small-amount rule is for costs under ¥300,000, or under ¥400,000 if acquired from April 1, 2026. Choose another method.',
    smallAmountExpired:
      'The small-amount rule covers assets acquired by March 31, 2029. Choose another method.',
    businessMonthsUnknown:
      'Choose your months in business, which set the small-amount cap. If you opened in an earlier year, choose 12.',
    overYearlyCap:
      'This asset would exceed the small-amount cap of ¥250,000 for each month in business (¥3,000,000 a year). Check the months, or choose another method.',
  },
  ledger: {
    title: 'Asset ledger',
    remaining: '{{amount}} left',
    add: 'Register an asset',
    otherYears: 'Assets of other years',
    emptyTitle: 'No fixed assets this year',
    emptyMessage:
      'Register anything that cost ¥100,000 or more, and assets that you were already depreciating.',
    roundingNotice:
      'Amounts are rounded down. The tax agency’s filing site rounds up, so it shows ¥1 or ¥2 more for some assets. Each asset’s schedule gives that figure.',
    accountHigher:
      '{{account}} is {{amount}} above the ledger. Look for an asset that is not registered.',
    accountLower:
      '{{account}} is {{amount}} below the ledger. Edit the asset and look at “In the books” and its opening book value.',
    manualDepreciation:
      '{{amount}} of depreciation was posted outside the ledger. Make sure that it is not counted twice.',
    showEntries: 'Show entries',
  },
  asset: {
    title: 'Fixed asset',
    newTitle: 'New asset',
    editTitle: 'Edit asset',
    register: 'Register',
    registered: 'Added to the asset ledger',
    name: 'Name',
    namePlaceholder: 'Such as Laptop',
    cost: 'Cost',
    costHint: 'For one unit or set, with tax, delivery and setup.',
    acquiredOn: 'Bought on',
    usedLater: 'First used on a later day',
    inServiceOn: 'First used on',
    inServiceHint: 'Depreciation starts in the month of first business use.',
    kind: 'Kind',
    kindHint: 'Fills in the useful life and account. If yours is not listed, enter them below.',
    secondHand: 'Bought second-hand',
    age: 'Age when bought',
    ageHint: 'Shortens the useful life by the simplified method (簡便法).',
    monthUnit: 'months',
    life: 'Useful life',
    yearUnit: 'years',
    lifeYears: '{{years}} years',
    account: 'Account',
    method: 'Method',
    methodPending: 'Enter the cost and date to see the methods that you can use.',
    methodExpense: 'Expense for {{year}}: {{amount}}',
    overCapHint: 'The small-amount rule is not offered, because it would exceed this year’s cap.',
    businessMonths: 'Months in business in {{year}}',
    businessMonthsHint:
      'The small-amount cap is {{amount}}. Only a year that you open or close has fewer than 12: opening in October gives 3.',
    businessMonthCount: '{{monthCount}} of 12 months',
    smallAmountCap: 'Cap of {{amount}}',
    ratioHint: 'The private share goes to owner’s drawings, not to expenses.',
    ratioChangeHint: 'A change applies from {{year}}. Earlier years stay as they are.',
    filedBookValue: 'Book value on January 1, {{year}}',
    filedBookValueHint: 'Enter it only if 未償却残高 on page 3 of your previous statement differs.',
    origin: 'In the books',
    originClosed:
      'A closed year takes no entries. If the asset is not in the books yet, reopen the year first.',
    cardOrLater: 'Business card, instalments or later',
    lockedNotice:
      'Depreciation and entries of closed years stay as they are. Changes apply from the first open year.',
    yearExpense: 'Expense for {{year}}',
    showPurchase: 'Show the purchase entry',
    remove: 'Remove from the ledger',
    removeTitle: 'Remove this asset?',
    removed: 'Removed from the ledger',
    missing: {
      rejected:
        'This asset is not in the ledger. The pre-filing check lists changes that were not applied.',
      notConvertible:
        'Only a posted expense of an open year can become an asset. Look at the entry.',
    },
  },
  origins: {
    purchase: {
      title: 'Post the purchase too',
      hint: 'If you have not entered it yet',
      removal:
        'Its purchase entry is deleted too. If you sold or scrapped it, use “Sell or scrap” instead.',
    },
    expense: {
      title: 'Convert the posted expense',
      removal:
        'Its purchase becomes an expense again. If you sold or scrapped it, use “Sell or scrap” instead.',
    },
    openingBalance: {
      title: 'Add it to the opening balances',
      hint: 'If they do not include it yet',
      removal:
        'It is taken out of the opening balances too. If you sold or scrapped it, use “Sell or scrap” instead.',
    },
    alreadyBooked: {
      title: 'Add it to the ledger only',
      hint: 'If an entry or opening balance in this account already includes it',
      removal:
        'Its purchase entry and the opening balances stay. If you sold or scrapped it, use “Sell or scrap” instead.',
    },
  },
  assetKinds: {
    computer: 'Computer',
    tablet: 'Phone or tablet',
    camera: 'Camera, TV or audio',
    officeMachine: 'Copier, till or server',
    appliance: 'Air conditioner, fridge or washer',
    furniture: 'Desk, chair or cabinet, not metal',
    metalFurniture: 'Desk, chair or cabinet, metal',
    instrument: 'Musical instrument',
    salonEquipment: 'Salon equipment',
    signboard: 'Signboard',
    car: 'Car',
    keiCar: 'Kei car',
    truck: 'Truck or van',
    motorcycle: 'Motorcycle',
    bicycle: 'Bicycle',
    software: 'Software',
    utilityFixtures: 'Electrical, water or gas fittings',
    shopFittings: 'Light shop fittings',
    woodenOffice: 'Wooden office',
    woodenShop: 'Wooden shop or home',
    concreteOffice: 'Reinforced concrete office',
    concreteHome: 'Reinforced concrete home',
    startupCosts: 'Start-up costs',
  },
  schedule: {
    title: 'Schedule',
    year: 'Year',
    depreciation: 'Depreciation',
    closing: 'Value left',
    months: '{{monthCount}} of 12 months',
    rate: 'Rate',
    revisedRate: 'Revised rate',
    guarantee: 'Guarantee amount',
    businessShare: 'Expense {{amount}} ({{ratio}}%)',
    filingSite: 'The tax agency’s filing site shows ¥1 more: {{amount}}',
    filingSiteShared: 'The tax agency’s filing site rounds up: {{amount}}, expense {{expense}}',
  },
  disposal: {
    title: 'Sell or scrap',
    kinds: {sale: 'Sold', scrap: 'Scrapped'},
    dates: {sale: 'Sold on', scrap: 'Scrapped on'},
    price: 'Price, with tax',
    paymentHint:
      'This posts the payment too. If you already entered it as an owner’s contribution, choose private money.',
    notes: {
      sale: 'A gain or loss on the sale is not business profit. Report it separately on your return, as capital income (譲渡所得).',
      scrap:
        'The asset is depreciated up to that month. The business share of what is left becomes an expense.',
      lumpSum:
        'A lump-sum asset keeps its yearly thirds after you part with it. A sale price is other income.',
    },
    depreciation: 'Depreciation for {{year}}, posted at year-end',
    bookValue: 'Value taken off the books',
    profitEffect: 'This entry’s effect on profit',
    undo: 'Undo the sale or scrapping',
  },
  inventory: {
    stages: {
      opening: 'Confirm the opening stock',
      count: 'Count the closing stock',
      review: 'Review',
    },
    introduction:
      'Goods and materials left at the end of the year are not yet an expense. The stock at both ends of the year gives the cost of what you sold.',
    openingStock: 'Stock on Jan 1, {{year}}',
    openingField: 'Opening stock',
    openingHint:
      'This is 期末商品棚卸高 on your previous statement. Leave it empty in your first year of business. It also becomes the opening balance of Merchandise.',
    openingInherited:
      'This is the closing stock of {{previousYear}}. To change it, correct the inventory of {{previousYear}}.',
    closingStock: 'Stock on Dec 31, {{year}}',
    modes: {items: 'By item', total: 'One total'},
    total: 'Total closing stock',
    totalHint:
      'At purchase cost with tax, not at selling price. Enter 0 if nothing is left. Keep your count sheet for seven years.',
    itemsHint:
      'Count each kind of goods or materials left on December 31. With no stock, enter 0 under “One total”.',
    addItem: 'Add an item',
    editItem: 'Edit item',
    copyItems: 'Copy last year’s items, with quantity 0',
    itemLimit: 'A count holds up to {{max}} items. For more, use “One total”.',
    itemName: 'Item',
    quantity: 'Quantity',
    unitCost: 'Unit cost',
    unitCostHint: 'What you paid at the year’s last purchase, with tax.',
    purchases: 'Purchases for the year',
    costOfSales: 'Cost of sales',
    negativeCost:
      'The closing stock is more than the opening stock plus purchases. Look for selling prices in the count, or a missing purchase.',
    showCount: 'Show the count',
  },
  close: {
    explanation:
      'Closing makes {{year}} read-only and carries its balances into {{nextYear}}. It is best done after you file.',
    closedExplanation: '{{year}} is closed. Its balances were carried into {{nextYear}}.',
    offline: 'Closing and reopening need a connection. Try again when you are online.',
    runningYear: '{{year}} is not over. Once it is closed, you cannot post today’s entries.',
    futureYear: 'A year that has not begun cannot be closed.',
    ready: 'Nothing is left to do. The year is ready to close.',
    openItems: 'Still open',
    drafts: 'Drafts to review',
    draftsHint: 'Not in the profit until posted',
    tax: 'Consumption tax',
    taxHint: 'An estimate until its questions are answered',
    rollover: 'Carried into {{nextYear}}',
    profit: 'Profit for {{year}}',
    nextCapital: 'Owner’s capital for {{nextYear}}',
    capitalNote: 'Owner’s capital may be negative. Drawings and contributions start again at zero.',
    action: 'Close {{year}}',
    confirmTitle: 'Close {{year}}?',
    confirmUnfinished:
      'Some things are still open. Whatever is not posted stays out of the profit.',
    confirmMessage: 'The year becomes read-only on all your devices. You can reopen it later.',
    confirm: 'Close the year',
    closed: '{{year}} is closed',
    openNextYear: 'Go to {{nextYear}}',
    history: 'Closing log',
    events: {closed: 'Closed', reopened: 'Reopened'},
    reopenExplanation:
      'If you find a mistake, reopen the year and correct it. The next year’s balances follow.',
    reason: 'Reason (optional)',
    reasonPlaceholder: 'Such as a missed receipt',
    reopen: 'Reopen the year',
    reopenTitle: 'Reopen {{year}}?',
    reopenMessage:
      'The time and the reason are recorded. If the tax changes after you have filed, you need to amend your return.',
    reopenConfirm: 'Reopen',
    reopened: '{{year}} is open again',
  },
  validation: {
    checkFields: 'Something is missing. Look at the fields marked in red.',
    payment: 'Choose how you paid, under “In the books”.',
    percent: 'Enter a whole number from 0 to 100.',
    life: 'Choose a kind, or enter 2 to 50 years.',
    age: 'Enter a number of months, such as 36.',
    quantity: 'Enter a number such as 12 or 2.5, up to {{max}} and with at most three decimals.',
    itemRequired: 'Add an item, or use “One total”.',
    totalRequired: 'Enter the total at purchase cost with tax, or 0 if nothing is left.',
    tooOld:
      'Assets acquired before April 1, 2007 use older methods and cannot be registered. Work out the depreciation on the tax agency’s filing site and post it as an entry.',
    usedBeforeAcquired: 'Choose the day of purchase or a later one.',
    disposedBeforeUse: 'The sale or scrapping is dated before the first use. Look at the dates.',
    yearNotOpen: 'Choose a date in an open year.',
    overExpense: 'The expense is only {{max}}. If that is wrong, correct its entry first.',
    overCost: 'Enter no more than the cost.',
  },
  errors: {
    device_out_of_date:
      'Changes from another device have just arrived. Look at the figures and try again.',
    earlier_year_open: 'An earlier year is still open. Close the oldest year first.',
    later_year_closed: 'A later year is closed. Reopen the newest year first.',
    year_not_closed: 'This year is not closed, so you can post in it.',
  },
};
