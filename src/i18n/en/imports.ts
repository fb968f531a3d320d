import type {imports as ja} from '../ja/imports';

export const imports: typeof ja = {
  title: 'Import a statement',
  rowCount: '{{count}} imported',
  unprocessed: 'Not processed',
  unprocessedCount: '{{count}} not processed',
  accountGuessed: 'Account guessed',
  noDescription: '(No description)',
  lineReason: 'Line {{line}}: {{reason}}',
  directions: {out: 'Money out', in: 'Money in'},
  stages: {
    opening: 'Opening the file',
    reading: 'Reading the text',
    comparing: 'Comparing with your books',
    uploading: 'Sending the file',
    saving: 'Creating the drafts',
    syncing: 'Updating your books',
  },
  pageProgress: 'Page {{pageNumber}} of {{pageCount}}',
  pick: {
    fromFiles: 'Choose a file',
    fromPhotos: 'Choose a photo',
    onePhotoOnly: 'Photos are imported one at a time. Opening the first.',
    quotaLabel: 'Automatic entries this month',
    quotaLeft: '{{count}} left',
    quotaHint: 'Each draft uses one. Previewing a file uses none.',
    offline:
      'You are offline. You can preview a CSV file, but saving it and reading a PDF or image need a connection.',
    sourcesTitle: 'Import CSV, PDF or image files',
    sources: {
      bank: {
        title: 'Bank statements',
        examples: 'MUFG, SMBC, Mizuho, Japan Post, Rakuten, SBI Sumishin',
      },
      card: {title: 'Cards and payment apps', examples: 'Rakuten, SMBC, JCB, Amex, View, PayPay'},
      travel: {
        title: 'Toll and transit cards',
        examples: 'ETC, Mobile Suica, PASMO, SFCard Viewer',
      },
      other: {
        title: 'Other statements and sheets',
        examples: 'You check the columns first. Receipts and invoices work too',
      },
    },
  },
  history: {
    resume: 'Import the rest',
    dismiss: 'Dismiss',
    dismissed: 'The unprocessed rows were dismissed',
    recent: 'Recent imports',
    presets: 'Saved presets',
    deletePreset: 'Delete “{{name}}”',
    presetDeleted: 'Preset deleted',
  },
  receipt: {
    title: 'This looks like one receipt or invoice',
    message:
      'The date, amount and payee of “{{fileName}}” will be read into a draft. This uses one automatic entry.',
  },
  mapping: {
    title: 'How to read the file',
    yearQuestion: 'Which year is the newest row in?',
    yearHint: 'The dates in this file have no year. Rows from before New Year get the year before.',
    orderQuestion: 'Which date is “{{dateText}}”?',
    orderHint: 'The file does not show the order of year, month and day.',
    readCount: 'Rows read: {{count}}',
    unreadCount: 'Unreadable: {{count}}',
    nothingRead:
      'No transactions found. Choose the date and amount columns below, or go back and choose another file.',
    columnNumber: 'Column {{number}}',
    noColumn: 'None',
    fields: {
      dateColumns: 'Date column',
      descriptionColumns: 'Description columns',
      amountLayout: 'How amounts are written',
      amountColumn: 'Amount column',
      directionColumn: 'In/out label column',
      outColumn: 'Money out column',
      inColumn: 'Money in column',
      balanceColumn: 'Balance column',
      positiveDirection: 'What the sign means',
    },
    amountLayouts: {signed: '1 column', split: 'Out and in', balance: 'Balance'},
    positiveDirections: {out: 'Plus is out', in: 'Minus is out'},
    savePreset: 'Save as a preset',
    savePresetHint: 'Used from now on for files with the same columns',
    presetName: 'Preset name',
  },
  preview: {
    title: 'Check the import',
    editMapping: 'How to read the file',
    account: 'Which account or card is this from?',
    draftCount: '{{count}} to import',
    period: '{{from}} – {{to}}',
    quotaCost: 'Automatic entries needed: {{count}}',
    quotaAfter: 'Left this month afterwards: {{number}}',
    overQuota:
      'Rows past this month’s limit: {{count}}. They are kept as “not processed” for you to import later.',
    duplicates: 'Rows that may already be in your books: {{count}}.',
    excludeDuplicates: 'Leave out possible duplicates',
    duplicateOf: 'In your books: {{summary}}',
    closedYear: '{{year}} is closed, so its rows are left out. Reopen the year to post them.',
    alreadyImported:
      'Rows imported before and left out: {{count}}. Choosing one creates another draft.',
    unread:
      'Lines that could not be read: {{count}}. See “Errors”, then correct the file or enter them by hand.',
    tabs: {rows: 'Rows', unread: 'Errors', skipped: 'Skipped'},
    chosenCount: '{{count}} chosen',
    chooseNone: 'Clear all',
    chooseNew: 'Choose all new rows',
    offline: 'You are offline. You can save once you are connected.',
    save: 'Create drafts ({{count}})',
    keepForLater: 'Keep for later',
  },
  categories: {
    transfer: 'Transfer',
    refund: 'Refund',
    personal: 'Personal',
    settlement: 'Invoice paid',
  },
  exclusions: {
    imported: 'Imported before',
    alreadyBooked: 'Already in your books',
    privateTransfer: 'Private transfer',
    yearClosed: 'Closed period',
  },
  reasons: {
    amountMissing: 'no amount',
    amountInvalid: 'the amount is not a whole number of yen',
    amountTooLarge: 'the amount is over the limit of ¥99,999,999,999',
    dateMissing: 'no date',
    dateInvalid: 'the date cannot be read',
    foreignCurrency: 'the amount is not in yen',
    shiftedCells: 'the cells do not line up (check separators and commas)',
    unbalancedQuote: 'a quotation mark (") is unpaired',
    note: 'a heading or note',
    total: 'a total',
    balanceOnly: 'a balance or carry-over',
    zero: '0 yen',
    laterInstalment: 'a later instalment (the full price is booked with the first)',
    billPayment: 'payment of the card’s bill (booked from the bank statement)',
    points: 'points only',
  },
  result: {
    title: 'Import result',
    created: 'Drafts created: {{count}}',
    message:
      'They count in your books and reports once you post them. Drafts with no flags can be posted together.',
    resumeHint:
      'You have reached this month’s limit. Import the rest from the Import screen next month, or after changing your plan.',
    review: 'Review the drafts',
  },
  errors: {
    statement_not_found:
      'No list of dates and amounts was found. Choose a statement saved from your bank’s or card’s site.',
    statement_not_text:
      'This file is not readable text. Choose a CSV file (UTF-8, Shift_JIS or UTF-16), a PDF or an image.',
    statement_workbook:
      'Excel workbooks and ZIP files cannot be read as they are. Open the file and save it as CSV.',
    statement_too_long:
      'The statement is over the limit of 20,000 rows. Save it in shorter periods.',
    statement_too_wide:
      'The file is over the limit of 100 columns. Delete the columns you do not need.',
  },
};
