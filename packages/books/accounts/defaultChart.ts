import type {Account, AccountType, PaymentKind} from '../records/account';
import type {TaxCategory} from '../records/fields';

type ChartRow = [
  code: string,
  name: string,
  englishName: string,
  type: AccountType,
  taxDefault: TaxCategory,
  paymentKind?: PaymentKind,
];

// The keys are stored in every entry line as account ids. Never rename one.
const CHART_ROWS = {
  cash: ['100', '現金', 'Cash', 'asset', 'outside', 'cash'],
  checkingDeposit: ['110', '当座預金', 'Checking account', 'asset', 'outside', 'bank'],
  timeDeposit: ['111', '定期預金', 'Time deposit', 'asset', 'outside', 'bank'],
  ordinaryDeposit: ['112', '普通預金', 'Bank account', 'asset', 'outside', 'bank'],
  notesReceivable: ['120', '受取手形', 'Notes receivable', 'asset', 'outside'],
  accountsReceivable: ['121', '売掛金', 'Receivables', 'asset', 'outside'],
  securities: ['125', '有価証券', 'Securities', 'asset', 'outside'],
  merchandise: ['130', '商品', 'Merchandise', 'asset', 'outside'],
  storedSupplies: ['131', '貯蔵品', 'Stored supplies', 'asset', 'outside'],
  prepayments: ['140', '前払金', 'Prepayments', 'asset', 'outside', 'prepaid'],
  prepaidExpenses: ['141', '前払費用', 'Prepaid expenses', 'asset', 'outside'],
  loansReceivable: ['142', '貸付金', 'Loans made', 'asset', 'outside'],
  otherReceivables: ['143', '未収入金', 'Other receivables', 'asset', 'outside'],
  advancesPaid: ['144', '立替金', 'Paid for others', 'asset', 'outside'],
  suspensePayments: ['145', '仮払金', 'Suspense payments', 'asset', 'outside'],
  buildings: ['150', '建物', 'Buildings', 'asset', 'taxable10'],
  buildingFixtures: ['151', '建物附属設備', 'Building fixtures', 'asset', 'taxable10'],
  machinery: ['152', '機械装置', 'Machinery', 'asset', 'taxable10'],
  vehicles: ['153', '車両運搬具', 'Vehicles', 'asset', 'taxable10'],
  equipment: ['154', '工具器具備品', 'Equipment', 'asset', 'taxable10'],
  land: ['155', '土地', 'Land', 'asset', 'nontaxable'],
  software: ['160', 'ソフトウェア', 'Software', 'asset', 'taxable10'],
  lumpSumAssets: ['161', '一括償却資産', 'Lump-sum assets', 'asset', 'taxable10'],
  leaseDeposits: ['170', '敷金', 'Lease deposits', 'asset', 'outside'],
  startupCosts: ['171', '開業費', 'Start-up costs', 'asset', 'taxable10'],
  longTermPrepaidExpenses: ['172', '長期前払費用', 'Long-term prepaid', 'asset', 'taxable10'],
  notesPayable: ['200', '支払手形', 'Notes payable', 'liability', 'outside'],
  accountsPayable: ['201', '買掛金', 'Payables', 'liability', 'outside'],
  loansPayable: ['210', '借入金', 'Loans', 'liability', 'outside'],
  otherPayables: ['220', '未払金', 'Card and unpaid bills', 'liability', 'outside', 'card'],
  advancesReceived: ['230', '前受金', 'Advances received', 'liability', 'outside'],
  depositsReceived: ['240', '預り金', 'Held for others', 'liability', 'outside'],
  suspenseReceipts: ['241', '仮受金', 'Suspense receipts', 'liability', 'outside'],
  badDebtAllowance: ['250', '貸倒引当金', 'Bad-debt allowance', 'liability', 'outside'],
  ownerCapital: ['300', '元入金', 'Owner’s capital', 'equity', 'outside'],
  ownerContributions: ['310', '事業主借', 'Owner’s contributions', 'equity', 'outside'],
  ownerDrawings: ['320', '事業主貸', 'Owner’s drawings', 'equity', 'outside'],
  sales: ['400', '売上高', 'Sales', 'revenue', 'taxable10'],
  ownConsumption: ['410', '家事消費等', 'Own consumption', 'revenue', 'taxable10'],
  miscellaneousIncome: ['420', '雑収入', 'Other income', 'revenue', 'taxable10'],
  badDebtAllowanceReversal: ['490', '貸倒引当金戻入', 'Allowance reversed', 'revenue', 'outside'],
  purchases: ['510', '仕入高', 'Purchases', 'expense', 'taxable10'],
  taxesAndDues: ['600', '租税公課', 'Taxes and dues', 'expense', 'outside'],
  shipping: ['601', '荷造運賃', 'Shipping', 'expense', 'taxable10'],
  utilities: ['602', '水道光熱費', 'Utilities', 'expense', 'taxable10'],
  travel: ['603', '旅費交通費', 'Travel', 'expense', 'taxable10'],
  communication: ['604', '通信費', 'Communication', 'expense', 'taxable10'],
  advertising: ['605', '広告宣伝費', 'Advertising', 'expense', 'taxable10'],
  entertainment: ['606', '接待交際費', 'Entertainment', 'expense', 'taxable10'],
  insurance: ['607', '損害保険料', 'Insurance', 'expense', 'nontaxable'],
  repairs: ['608', '修繕費', 'Repairs', 'expense', 'taxable10'],
  supplies: ['609', '消耗品費', 'Supplies', 'expense', 'taxable10'],
  depreciation: ['610', '減価償却費', 'Depreciation', 'expense', 'outside'],
  employeeBenefits: ['611', '福利厚生費', 'Staff benefits', 'expense', 'taxable10'],
  wages: ['612', '給料賃金', 'Wages', 'expense', 'outside'],
  outsourcing: ['613', '外注工賃', 'Outsourcing', 'expense', 'taxable10'],
  interest: ['614', '利子割引料', 'Interest', 'expense', 'nontaxable'],
  rent: ['615', '地代家賃', 'Rent', 'expense', 'taxable10'],
  badDebts: ['616', '貸倒金', 'Bad debts', 'expense', 'outside'],
  fees: ['620', '支払手数料', 'Fees', 'expense', 'taxable10'],
  publications: ['621', '新聞図書費', 'Books and papers', 'expense', 'taxable10'],
  meetings: ['622', '会議費', 'Meetings', 'expense', 'taxable10'],
  training: ['623', '研修費', 'Training', 'expense', 'taxable10'],
  vehicleCosts: ['624', '車両費', 'Vehicle costs', 'expense', 'taxable10'],
  membershipDues: ['625', '諸会費', 'Membership dues', 'expense', 'outside'],
  leases: ['626', 'リース料', 'Leases', 'expense', 'taxable10'],
  assetRetirementLoss: ['627', '固定資産除却損', 'Assets scrapped', 'expense', 'outside'],
  miscellaneous: ['690', '雑費', 'Miscellaneous', 'expense', 'taxable10'],
  familyWages: ['700', '専従者給与', 'Family wages', 'expense', 'outside'],
  badDebtProvision: ['710', '貸倒引当金繰入', 'Allowance provided', 'expense', 'outside'],
} satisfies Record<string, ChartRow>;

export type DefaultAccountId = keyof typeof CHART_ROWS;

/** Ids of the built-in accounts, which exist in every business. */
export const ACCOUNT_ID = Object.fromEntries(Object.keys(CHART_ROWS).map(id => [id, id])) as {
  readonly [Id in DefaultAccountId]: Id;
};

export const DEFAULT_ACCOUNTS: readonly Account[] = Object.entries<ChartRow>(CHART_ROWS).map(
  ([id, [code, name, , type, taxDefault, paymentKind = null]]) => ({
    id,
    code,
    name,
    type,
    taxDefault,
    paymentKind,
    archived: false,
  }),
);

export function isDefaultAccountId(accountId: string): accountId is DefaultAccountId {
  return Object.hasOwn(CHART_ROWS, accountId);
}

export function getEnglishAccountName(accountId: DefaultAccountId): string {
  const [, , englishName] = CHART_ROWS[accountId];
  return englishName;
}
