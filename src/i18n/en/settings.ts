import type {settings as ja} from '../ja/settings';

export const settings: typeof ja = {
  title: 'Settings',
  sections: {books: 'Business and books', user: 'Your account', other: 'Other'},
  language: 'Language (言語)',
  deviceLanguage: 'Same as the device',
  licenses: 'Licences',
  name: 'Name',
  nameTaken: 'This name is already in use. Choose another.',
  archive: 'Archive',
  archiveHint: 'It is no longer offered. Past entries stay as they are.',
  archived: 'Archived',
  yearClosed: '{{year}} is closed. To change this, reopen the year on the Year-end screen.',
  profile: {
    title: 'Business profile',
    nameHint: 'Shown on Home and on reports.',
    fiscalYear: 'Fiscal year',
    fiscalYearHint: '1 January to 31 December, as for every sole proprietor.',
    method: 'Bookkeeping method',
    methodHint: 'Double entry, with tax included in amounts',
  },
  tax: {
    title: 'Consumption tax',
  },
  opening: {
    title: 'Opening balances',
    explanation:
      'Your balances on 1 January {{year}}, when these books begin. Later years carry them over by themselves.',
  },
  accounts: {
    title: 'Chart of accounts',
    hint: 'Add categories, banks and cards',
    search: 'Search by name or use',
    add: 'Add an account',
    edit: 'Edit account',
    added: 'Added',
    kind: 'Kind',
    kindHint: 'The kind cannot be changed later.',
    kinds: {
      expense: 'Expense',
      revenue: 'Income',
      bank: 'Bank account',
      card: 'Credit card',
      prepaid: 'E-money or payment app',
      asset: 'Other asset',
      liability: 'Other liability',
    },
    examples: {
      expense: 'e.g. Research',
      revenue: 'e.g. Lecture fees',
      bank: 'e.g. Minato Bank',
      card: 'e.g. Aoba Card',
      prepaid: 'e.g. Work IC card',
      asset: 'e.g. Co-op shares',
      liability: 'e.g. Deposits held',
    },
    taxDefault: 'Usual tax category',
    taxDefaultHint: 'For new entries. Posted entries do not change.',
    blockers: {
      builtIn:
        'This is a standard account. Statements and automatic entries rely on it, so it cannot be renamed or archived.',
      hasBalance:
        'It has a balance, so it cannot be archived. Enter a transfer that brings it to ¥0 first.',
      usedInOpenYear:
        'An entry or draft in an open year uses it. You can archive it once that year is closed.',
      usedInTemplate: 'A template uses it. Edit or delete the template before archiving it.',
    },
  },
  counterparties: {
    title: 'Counterparties',
    hint: 'Names and invoice registration',
    search: 'Search by name',
    add: 'Add a counterparty',
    edit: 'Edit counterparty',
    emptyTitle: 'No counterparties yet',
    emptyMessage: 'Shops and customers appear here as you post receipts and entries.',
    unregistered: 'Not an invoice issuer',
    registeredLater: 'Registered later',
    registrationDate: 'Registration date',
    registrationDateHint:
      'Purchases from this day earn the full credit. Earlier ones stay unregistered.',
    registeredFrom: 'Invoice issuer from {{date}}',
    unregisteredHint:
      'Their receipts have no registration number starting with “T”. Under the general method you can deduct less tax, in past years’ summaries too.',
  },
  signOut: {
    title: 'Sign out?',
    synced: 'All of your books are saved on the server.',
    unsynced:
      'Some entries or photos have not been sent yet. They stay on this device and are sent when you sign in with the same account. Do not remove the app until then.',
    confirm: 'Yes, sign out',
  },
  export: {
    title: 'Export data',
    hint: 'Books, history and evidence in one file',
    explanation: 'Puts every year’s data in one ZIP file, which opens without Aotoji.',
    contents: {
      postedEntryCount: 'Journal',
      revisionCount: 'Records and history',
      fileCount: 'Evidence files',
    },
    contentHints: {
      postedEntryCount: 'A CSV file for spreadsheets',
      revisionCount: 'Edits, deletions, accounts and consultations',
      fileCount: 'Receipt photos, PDFs and statements',
    },
    itemCount: '{{formattedCount}}',
    caution:
      'Many photos make a large file, so Wi-Fi is best. The file has no password: keep it somewhere safe.',
    deviceOnly:
      'The server refused the items below, so they are only on this device and not in the ZIP file. Tap each to save it.',
    rejectedChanges: 'Changes not applied',
    rejectedChangesHint: '{{formattedCount}} in a JSON file',
    start: 'Export',
    syncing: 'Syncing unsent entries and photos…',
    downloading: 'Exporting… {{percent}}%',
    ready: 'The file is ready. Save it somewhere before you leave this screen.',
    share: 'Save or share',
  },
  deletion: {
    title: 'Delete account',
    retentionTitle: 'You must keep your books for 7 years',
    retention:
      'The law requires you to keep books and receipts, even after closing the business. Keep those for {{year}} until the end of March {{endYear}}. They cannot be retrieved after deletion.',
    exportFirst: 'Export my data first',
    storePlan:
      'This does not cancel your paid plan. Cancel it in the store’s subscription settings.',
    webPlan: 'This does not cancel your paid plan. Cancel it on the website where you bought it.',
    otherDevices:
      'Your other devices erase their copy, unsent entries included, when the app is next open and online. Sync them before you export.',
    proceed: 'Continue to deletion',
    warning:
      'All entries, history, evidence and consultations are erased from the server and all your devices. This cannot be undone.',
    submit: 'Delete my account',
    confirmTitle: 'Delete for good?',
    confirmMessage: 'All data of {{email}} will be erased.',
    confirm: 'Delete everything',
  },
};
