import type {Topic} from '../topic';

export const TAXES_AND_MONEY_TOPICS: readonly Topic[] = [
  {
    id: 'incomeTax',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    variants: {forStaff: 'payrollTax'},
    ja: {
      title: '所得税・住民税',
      terms:
        '所得税、予定納税、復興特別所得税、住民税、市民税、県民税、都民税、区民税、市県民税、森林環境税、相続税、贈与税、町民税、府民税、道民税、市府民税、所得税額、市税、特別区民税',
      reason: '所得税や住民税は、個人にかかる税金なので経費になりません。',
    },
    en: {
      title: 'Income and resident tax',
      terms:
        'income tax, resident tax, residence tax, inhabitant tax, estimated tax, inheritance tax',
      reason: 'Income tax and resident tax fall on you personally and do not count.',
    },
  },
  {
    id: 'withheldTax',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    variants: {forStaff: 'payrollTax'},
    proof: 'statement',
    ja: {
      title: '報酬から引かれた源泉所得税',
      terms: '源泉徴収、源泉所得税、源泉税、源泉、源泉徴収税',
      reason:
        '報酬から引かれた源泉所得税は、所得税の前払いです。売上は引かれる前の額で記帳し、確定申告で精算します。',
    },
    en: {
      title: 'Tax withheld from your fees',
      terms: 'withholding tax, withholding, withheld',
      reason:
        'Tax withheld from a fee is prepaid income tax. Book the gross sale and claim the tax on your return.',
    },
  },
  {
    id: 'payrollTax',
    verdict: 'no',
    accountId: 'depositsReceived',
    isDecisive: true,
    proof: 'payroll',
    ja: {
      title: '給料から預かった税金の納付',
      terms: '預り金、預かった源泉、預かった所得税、納期の特例、特別徴収',
      reason: '給料や報酬から天引きした税金を納めても、経費にはなりません。預り金を減らします。',
    },
    en: {
      title: 'Tax withheld from staff',
      terms: 'payroll tax',
      reason:
        'Paying over tax that you withheld from wages or fees is not a cost. It clears the money held for others.',
    },
  },
  {
    id: 'penaltyTax',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    ja: {
      title: '延滞税・加算税',
      terms:
        '延滞税、加算税、延滞金、無申告加算税、過少申告加算税、重加算税、追徴課税、過怠税、督促手数料',
      reason: '税金の延滞や申告もれのペナルティは、事業の税金にかかるものでも経費になりません。',
    },
    en: {
      title: 'Late-payment and penalty tax',
      terms: 'penalty tax, late payment tax, tax penalty, late filing penalty',
      reason: 'Penalties for paying or filing late do not count, even on a business tax.',
    },
  },
  {
    id: 'fine',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    ja: {
      title: '罰金・反則金',
      terms:
        '罰金、反則金、違反金、科料、過料、駐車違反、駐禁、スピード違反、速度違反、交通違反、違反、放置違反金、ねずみ捕り、青切符、違反切符、違反キップ、一時停止、一時不停止、ながら運転、信号無視、シートベルト、切符を切られ、切符切られ、駐車禁止、オービス、罰則金',
      reason: '罰金や交通反則金は、仕事中のものでも経費になりません。',
    },
    en: {
      title: 'Fines',
      terms:
        'fine, fined, parking ticket, speeding ticket, parking fine, traffic ticket, traffic fine, speeding',
      reason: 'Fines and traffic penalties do not count, even if you were working.',
    },
  },
  {
    id: 'enterpriseTax',
    verdict: 'yes',
    accountId: 'taxesAndDues',
    isVerdictFixed: true,
    isDecisive: true,
    proof: 'taxNotice',
    ja: {
      title: '個人事業税',
      terms: '個人事業税、事業税、事業所税、償却資産税',
      reason: '個人事業税や償却資産の税金は、事業にかかる税金なので経費です。',
    },
    en: {
      title: 'Enterprise tax',
      terms: 'enterprise tax, business tax, depreciable asset tax',
      reason:
        'Enterprise tax and the tax on business equipment fall on the business, so they count.',
    },
  },
  {
    id: 'consumptionTax',
    verdict: 'yes',
    accountId: 'taxesAndDues',
    isVerdictFixed: true,
    proof: 'taxNotice',
    ja: {
      title: '納めた消費税',
      terms: '消費税、地方消費税、消費税の納付、納めた消費税、納付した消費税',
      reason:
        '税込経理では、納める消費税は租税公課です。申告した年か、未払金に計上した年のどちらか一方で経費にします。',
    },
    en: {
      title: 'Consumption tax paid',
      terms: 'consumption tax',
      reason:
        'In tax-inclusive books, the consumption tax that you pay counts once: in the year you file, or the year you accrue it.',
    },
  },
  {
    id: 'consumptionTaxRefund',
    verdict: 'no',
    accountId: 'miscellaneousIncome',
    isDecisive: true,
    proof: 'statement',
    ja: {
      title: '消費税の還付',
      terms: '消費税の還付、消費税の還付金、消費税が還付、還付された消費税',
      reason: '税込経理では、還付された消費税は雑収入です。所得税の還付とは扱いが違います。',
    },
    en: {
      title: 'Consumption tax refunds',
      terms: 'consumption tax refund',
      reason:
        'In tax-inclusive books, refunded consumption tax is other income, unlike an income-tax refund.',
    },
  },
  {
    id: 'propertyTax',
    verdict: 'partly',
    accountId: 'taxesAndDues',
    isDecisive: true,
    proof: 'area',
    ja: {
      title: '固定資産税',
      terms: '固定資産税、都市計画税、不動産取得税、登録免許税',
      reason: '土地や建物の税金は、仕事に使う部分が経費です。店や事務所だけの物件なら全額です。',
    },
    en: {
      title: 'Property tax',
      terms: 'property tax, fixed asset tax, real estate acquisition tax',
      reason:
        'Tax on land and buildings counts for the part used for work, and in full for business-only premises.',
    },
  },
  {
    id: 'vehicleTax',
    verdict: 'partly',
    accountId: 'taxesAndDues',
    isDecisive: true,
    proof: 'mileage',
    ja: {
      title: '自動車税',
      terms: '自動車税、軽自動車税、重量税、自動車重量税、環境性能割、車の税金',
      reason: '車の税金は、仕事で走る割合の分が経費です。仕事専用の車なら全額です。',
    },
    en: {
      title: 'Vehicle tax',
      terms: 'vehicle tax, car tax, automobile tax, road tax, weight tax',
      reason: 'Vehicle tax counts for the business share, and in full for a work-only vehicle.',
    },
  },
  {
    id: 'stampDuty',
    verdict: 'yes',
    accountId: 'taxesAndDues',
    isDecisive: true,
    proof: 'receipt',
    ja: {
      title: '収入印紙',
      terms: '収入印紙、印紙、印紙代、印紙税、収入証紙、契約印紙',
      reason: '仕事の契約書や領収書に貼る印紙は租税公課です。',
    },
    en: {
      title: 'Revenue stamps',
      terms: 'revenue stamp, stamp duty',
      reason: 'Revenue stamps on business contracts and receipts are taxes and dues.',
    },
  },
  {
    id: 'permits',
    verdict: 'yes',
    accountId: 'taxesAndDues',
    proof: 'receipt',
    ja: {
      title: '許可・届出の手数料',
      terms:
        '営業許可、古物商許可、古物商、建設業許可、道路使用許可、許可申請、申請手数料、許認可、検便、保健所の手数料、酒類販売免許、産廃許可、登録申請料',
      reason: '営業に必要な許可や検査の手数料は経費です。',
    },
    en: {
      title: 'Permits',
      terms: 'permit, business licence, business license',
      reason: 'Fees for the permits and tests that your trade needs count.',
    },
  },
  {
    id: 'certificates',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'taxesAndDues',
    proof: 'purpose',
    ja: {
      title: '証明書の発行手数料',
      terms: '住民票、印鑑証明、印鑑証明書、納税証明書、課税証明書、登記簿、謄本、証明書',
      reason: '事業の契約や融資のために取った証明書の手数料は経費です。',
    },
    en: {
      title: 'Official certificates',
      terms: 'residence certificate, seal certificate, tax certificate',
      reason: 'Certificates obtained for a business contract or loan count.',
    },
  },
  {
    id: 'pension',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    variants: {forStaff: 'staffInsurance'},
    proof: 'deduction',
    ja: {
      title: '国民年金',
      terms:
        '国民年金、年金、年金保険料、国民年金基金、付加年金、厚生年金、社会保険料、社会保険、国民年金保険料、年金の追納、追納、ねんきん',
      reason:
        '年金の保険料は経費ではありません。確定申告の社会保険料控除で、全額を所得から引けます。',
    },
    en: {
      title: 'National pension',
      terms: 'pension, national pension, social insurance',
      reason:
        'Pension contributions are not an expense. Deduct them in full on your return as social insurance.',
    },
  },
  {
    id: 'healthInsurance',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    variants: {forStaff: 'staffInsurance'},
    proof: 'deduction',
    ja: {
      title: '国民健康保険・労災の特別加入',
      terms:
        '国民健康保険、国保、健康保険、国民健康保険税、介護保険、文美国保、建設国保、国保組合、健康保険組合、任意継続、後期高齢者医療、労災、労災保険、特別加入、国保料、国保税、国民保険、健保、協会けんぽ、こくほ、後期高齢者',
      reason:
        '自分の健康保険料や労災の特別加入の保険料は経費ではありません。確定申告の社会保険料控除に使います。',
    },
    en: {
      title: 'National health insurance',
      terms:
        'health insurance, national health insurance, nursing care insurance, workers compensation',
      reason:
        'Your own health or workers’ accident premiums are not an expense. Deduct them on your return as social insurance.',
    },
  },
  {
    id: 'retirementPlan',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    proof: 'deduction',
    ja: {
      title: 'iDeCo・小規模企業共済',
      terms: 'ideco、イデコ、確定拠出年金、小規模企業共済、小規模共済',
      reason:
        '掛金は経費ではありません。確定申告の小規模企業共済等掛金控除で、全額を所得から引けます。',
    },
    en: {
      title: 'iDeCo and small-business mutual aid',
      terms: 'small business mutual aid, small enterprise mutual aid, retirement plan',
      reason: 'Contributions are not an expense. Deduct them in full on your return.',
    },
  },
  {
    id: 'safetyMutualAid',
    verdict: 'yes',
    accountId: 'insurance',
    isVerdictFixed: true,
    isDecisive: true,
    proof: 'policy',
    ja: {
      title: '経営セーフティ共済',
      terms:
        '経営セーフティ共済、セーフティ共済、セーフティー共済、倒産防止共済、中小企業倒産防止共済',
      reason:
        '掛金は経費にできます。確定申告に明細書の添付が必要で、解約して戻ったお金は収入になります。解約から2年以内に入り直した場合、その2年が過ぎるまでの掛金は経費になりません。',
    },
    en: {
      title: 'Business safety mutual aid',
      terms: 'safety mutual aid, bankruptcy prevention mutual aid',
      reason:
        'Contributions count if you attach the statement to your return. Money returned on cancelling is income. If you cancel and rejoin, contributions in the two years after cancelling do not count.',
    },
  },
  {
    id: 'lifeInsurance',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    variants: {forStaff: 'staffInsurance'},
    proof: 'deduction',
    ja: {
      title: '生命保険・医療保険',
      terms:
        '生命保険、医療保険、がん保険、個人年金、個人年金保険、学資保険、所得補償保険、所得補償、就業不能保険、収入保障保険、傷害保険、終身保険、県民共済、都民共済、生保、入院保険、養老保険、積立保険、個人賠償、就労不能保険、休業補償',
      reason:
        '自分や家族の体にかける保険は経費になりません。契約によっては、確定申告の生命保険料控除に使えます。',
    },
    en: {
      title: 'Life and medical insurance',
      terms:
        'life insurance, medical insurance, cancer insurance, income protection, disability insurance, accident insurance',
      reason:
        'Insurance on you or your family does not count. Some policies earn a personal deduction on your return.',
    },
  },
  {
    id: 'donation',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    proof: 'deduction',
    ja: {
      title: '寄付・ふるさと納税',
      terms:
        'ふるさと納税、寄付、寄附、寄付金、寄附金、募金、義援金、政治献金、投げ銭、スパチャ、カンパ、クラファン支援',
      reason:
        '個人事業の寄付は経費になりません。ふるさと納税や一定の団体への寄付は、確定申告の寄附金控除に使えます。',
    },
    en: {
      title: 'Donations',
      terms: 'donation, donate, donated, charity, furusato nozei, hometown tax',
      reason:
        'A sole proprietor’s donations do not count. Hometown tax and some charities earn a deduction on your return.',
    },
  },
  {
    id: 'investment',
    verdict: 'no',
    accountId: 'ownerDrawings',
    ja: {
      title: '投資',
      terms: 'nisa、投資信託、株式、株、fx、仮想通貨、暗号資産、ビットコイン、積立',
      reason: '個人の投資の代金や損失は、事業の経費になりません。事業とは別の所得として扱います。',
    },
    en: {
      title: 'Investments',
      terms: 'shares, mutual fund, crypto, cryptocurrency, bitcoin, investment',
      reason:
        'Personal investments and their losses are not business costs. They belong to another kind of income.',
    },
  },
  {
    id: 'loanPrincipal',
    verdict: 'no',
    accountId: 'loansPayable',
    variants: {home: 'mortgage', interestOnly: 'loanInterest', interest: 'loanInstalment'},
    proof: 'loan',
    ja: {
      title: '借入金の返済',
      terms: '返済、返済額、元本、元金、借入金、借入、借金、融資、ローン、キャッシング',
      reason:
        '借りたお金の元本を返しても経費にはなりません。借入金を減らし、利息だけを利子割引料にします。',
    },
    en: {
      title: 'Loan repayments',
      terms: 'loan repayment, loan, repayment, principal',
      reason:
        'Repaying principal is not a cost. It reduces the loan, and only the interest counts.',
    },
  },
  {
    id: 'loanInstalment',
    verdict: 'partly',
    accountId: 'interest',
    isVerdictFixed: true,
    proof: 'loan',
    ja: {
      title: '元本と利息の返済',
      terms: '元利',
      reason: '返済額のうち、利息だけが経費です。元本の分は借入金を減らします。',
    },
    en: {
      title: 'Instalments with interest',
      terms: 'instalment with interest',
      reason: 'Only the interest in an instalment counts. The principal reduces the loan.',
    },
  },
  {
    id: 'loanInterest',
    verdict: 'yes',
    accountId: 'interest',
    variants: {
      received: 'bankInterest',
      home: 'mortgageInterest',
      vehicle: 'vehicleInterest',
      principal: 'loanInstalment',
    },
    proof: 'loan',
    ja: {
      title: '借入金の利息',
      terms:
        '利息、利子、金利、支払利息、分割手数料、リボ手数料、信用保証料、保証料、手形割引、遅延損害金、割引料',
      reason:
        '事業のための借入れの利息や保証料は経費です。数年分をまとめて払った保証料は、期間で分けます。',
    },
    en: {
      title: 'Loan interest',
      terms: 'interest, loan interest, guarantee fee',
      reason:
        'Interest and guarantee fees on business borrowing count. Spread a fee that covers several years.',
    },
  },
  {
    id: 'studentLoan',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    ja: {
      title: '奨学金・個人の借入れ',
      terms: '奨学金、奨学金の返済、教育ローン',
      reason: '奨学金や個人の借入れの返済は、利息も含めて経費になりません。',
    },
    en: {
      title: 'Student loans',
      terms: 'student loan',
      reason: 'Repaying a student or personal loan does not count, interest included.',
    },
  },
  {
    id: 'cardSettlement',
    verdict: 'no',
    accountId: 'otherPayables',
    proof: 'statement',
    ja: {
      title: 'カード代金の引き落とし',
      terms:
        'カードの引き落とし、カード引き落とし、カードの引落、カード代金、カードの請求、カードの支払い、今月の引き落とし、引き落とし額、カードの利用分、カード利用分、カードの利用代金、クレカの引き落とし、クレカの支払い、クレカの請求',
      reason:
        'カードで買ったものは、使った日に経費にします。引き落としは未払金の支払いで、もう一度経費にすると二重になります。',
    },
    en: {
      title: 'Paying the card bill',
      terms: 'card bill, credit card bill, card payment',
      reason:
        'Card purchases count on the day you make them. Paying the bill settles the payable; expensing it would count them twice.',
    },
  },
  {
    id: 'bankInterest',
    verdict: 'no',
    accountId: 'ownerContributions',
    proof: 'statement',
    ja: {
      title: '預金の利息・税金の還付',
      terms:
        '預金利息、受取利息、預金の利息、還付金、配当金、所得税の還付、所得税の還付金、所得税が還付、税金の還付',
      reason:
        '預金の利息や所得税の還付は、経費でも事業の収入でもありません。事業の口座に入ったら事業主借にします。',
    },
    en: {
      title: 'Bank interest and tax refunds',
      terms: 'bank interest, interest earned, tax refund, dividend',
      reason:
        'Bank interest and income-tax refunds are neither costs nor business income. In a business account they are owner’s contributions.',
    },
  },
  {
    id: 'grant',
    verdict: 'no',
    accountId: 'miscellaneousIncome',
    isGeneric: true,
    proof: 'statement',
    ja: {
      title: '補助金・助成金',
      terms: '補助金、助成金、給付金、支援金、協力金',
      reason:
        '事業の補助金や助成金は雑収入です。消費税は対象外で、補助金で買ったものは別に経費や資産にします。',
    },
    en: {
      title: 'Grants',
      terms: 'grant, subsidy',
      reason:
        'A business grant is other income, outside consumption tax. Book what you buy with it apart.',
    },
  },
  {
    id: 'badDebt',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'badDebts',
    variants: {bankrupt: 'confirmedBadDebt'},
    proof: 'badDebt',
    ja: {
      title: '回収できない売掛金',
      terms:
        '貸倒れ、貸し倒れ、貸倒、未回収、回収できな、回収不能、売掛金、踏み倒、払ってもらえ、払ってくれ、支払ってもらえ、未入金',
      reason:
        '入金が遅れているだけでは経費になりません。全額を回収できないことが明らかな場合や、続けていた取引をやめて1年以上入金がない場合（1円を残します）に貸倒金にできます。',
    },
    en: {
      title: 'Unpaid invoices',
      terms: 'bad debt, unpaid invoice, uncollectible, never paid, receivable',
      reason:
        'A late payment is not a cost. It is a bad debt once clearly none of it can be collected or, leaving ¥1, after a year without dealings or payment from a regular customer.',
    },
  },
  {
    id: 'confirmedBadDebt',
    verdict: 'yes',
    accountId: 'badDebts',
    isVerdictFixed: true,
    proof: 'badDebt',
    ja: {
      title: '取引先の倒産による貸倒れ',
      terms: '貸倒損失、債権放棄',
      reason:
        '売上に計上済みで、倒産などで回収できないことが確定した売掛金は、その年の貸倒金です。破産などの手続き中で配当の見込みがあるうちは、まだ計上できません。',
    },
    en: {
      title: 'Debts lost in a bankruptcy',
      terms: '',
      reason:
        'An invoice already booked as a sale is a bad debt in the year that it becomes certain it will not be paid. It is too early while the proceedings may still pay something.',
    },
  },
  {
    id: 'badDebtAllowance',
    verdict: 'yes',
    accountId: 'badDebtProvision',
    isVerdictFixed: true,
    isDecisive: true,
    proof: 'statement',
    ja: {
      title: '貸倒引当金',
      terms: '貸倒引当金、引当金',
      reason:
        '青色申告なら、年末の売掛金などの5.5%までを経費にできます。翌年に同じ額を収入へ戻します。',
    },
    en: {
      title: 'Bad-debt allowance',
      terms: 'bad debt allowance, bad debt reserve',
      reason:
        'A blue filer may provide up to 5.5% of year-end receivables, and reverses it the next year.',
    },
  },
  {
    id: 'advancePayment',
    verdict: 'no',
    accountId: 'prepayments',
    proof: 'contract',
    ja: {
      title: '手付金・前払い',
      terms: '手付金、手付、内金、前金、前払金、予約金',
      reason:
        '品物やサービスを受け取る前に払ったお金は前払金です。受け取ったときに経費や資産へ振り替えます。家賃や保険のように続くサービスの1年以内の前払いは、毎年同じ処理なら払った年の経費にできます。',
    },
    en: {
      title: 'Advance payments',
      terms: 'advance payment, down payment',
      reason:
        'Money paid before you receive the goods or service is a prepayment until you do. Up to a year of a continuing service, such as rent or insurance, may be expensed when paid if you do so every year.',
    },
  },
  {
    id: 'paidForClient',
    verdict: 'no',
    accountId: 'advancesPaid',
    isGeneric: true,
    proof: 'invoice',
    ja: {
      title: '取引先の分の立て替え',
      terms: '立替金、立て替え、立替',
      reason:
        'あとでそのまま返してもらう立て替えは、経費ではなく立替金です。報酬と一緒に売上として請求するなら、払った分は経費にします。',
    },
    en: {
      title: 'Paying on a client’s behalf',
      terms: 'on behalf, reimbursable',
      reason:
        'Money that a client will pay back as it is, is not a cost. If you bill it as part of your sales, it is.',
    },
  },
  {
    id: 'moneyLent',
    verdict: 'no',
    accountId: 'loansReceivable',
    variants: {family: 'privateLoan', friend: 'privateLoan'},
    proof: 'contract',
    ja: {
      title: '貸したお金',
      terms: '貸付、貸付金、貸したお金、お金を貸、円貸し、万貸し、円を貸し、貸し付け',
      reason: '取引先や従業員に貸したお金は、返ってくるので経費ではありません。',
    },
    en: {
      title: 'Money lent',
      terms: 'lent, lend',
      reason: 'Money lent to a client or employee comes back, so it is not a cost.',
    },
  },
  {
    id: 'privateLoan',
    verdict: 'no',
    accountId: 'ownerDrawings',
    ja: {
      title: '家族・友人に貸したお金',
      terms: '',
      reason: '個人的に貸したお金は、返ってこなくても経費になりません。',
    },
    en: {
      title: 'Money lent to family or friends',
      terms: '',
      reason: 'A private loan does not count, even if it is never repaid.',
    },
  },
  {
    id: 'refund',
    verdict: 'no',
    accountId: 'sales',
    isGeneric: true,
    proof: 'statement',
    ja: {
      title: 'お客さまへの返金・値引き',
      terms: '返金、値引き、返品',
      reason: 'お客さまへの返金や値引きは、経費ではなく売上の取り消しとして記帳します。',
    },
    en: {
      title: 'Refunds and discounts',
      terms: 'refund, discount',
      reason: 'A refund or discount to a customer reduces sales. It is not an expense.',
    },
  },
  {
    id: 'startupCosts',
    verdict: 'asset',
    accountId: 'startupCosts',
    isVerdictFixed: true,
    isGeneric: true,
    proof: 'startup',
    ja: {
      title: '開業前の準備費用',
      terms: '開業費、開業準備、開業前、開業費用、創業費',
      reason:
        '開業の準備のために特別に払った費用は、開業費という資産にします。5年で均等に、または好きな年に好きな額を経費にできます。',
    },
    en: {
      title: 'Start-up costs',
      terms: 'start-up cost, startup cost, before opening',
      reason:
        'Costs of preparing to open are a start-up asset. Write it off over five years, or by any amount in any year.',
    },
  },
  {
    id: 'deferralInterest',
    verdict: 'partly',
    accountId: 'taxesAndDues',
    isVerdictFixed: true,
    isDecisive: true,
    proof: 'taxNotice',
    ja: {
      title: '延納の利子税',
      terms: '利子税',
      reason:
        '所得税を延納したときの利子税は、事業の所得に対応する分が経費です。延滞税とは扱いが違います。',
    },
    en: {
      title: 'Interest on deferred tax',
      terms: 'deferral interest',
      reason:
        'Interest on an approved deferral of income tax counts for the share that relates to business income, unlike late-payment tax.',
    },
  },
  {
    id: 'capitalSubscription',
    verdict: 'asset',
    accountId: 'securities',
    isVerdictFixed: true,
    proof: 'contract',
    ja: {
      title: '組合・信用金庫への出資金',
      terms: '出資金',
      reason: '事業の取引のための出資金は、脱退すると戻るお金なので資産です。',
    },
    en: {
      title: 'Shares in a cooperative',
      terms: 'cooperative share',
      reason:
        'A subscription to a cooperative or credit union is returned when you leave, so it is an asset.',
    },
  },
  {
    id: 'ownTransfer',
    verdict: 'no',
    accountId: 'cash',
    proof: 'statement',
    ja: {
      title: '口座からの引き出し',
      terms: '現金を引き出、現金を下ろ、現金をおろ、資金移動、釣り銭、口座間',
      reason: '事業の口座と現金の間でお金を動かしても、経費にはなりません。振替として記帳します。',
    },
    en: {
      title: 'Cash withdrawals',
      terms: 'cash withdrawal, withdrew cash',
      reason:
        'Moving money between the business’s bank account and its cash is not a cost. Book it as a transfer.',
    },
  },
  {
    id: 'ownFunds',
    verdict: 'no',
    accountId: 'ownerContributions',
    isGeneric: true,
    proof: 'statement',
    ja: {
      title: '自分のお金を事業に入れた',
      terms: '自分のお金を、個人のお金を、自己資金を、ポケットマネーを、資金を補充',
      reason: '自分のお金を事業に入れても、経費や売上にはなりません。事業主借にします。',
    },
    en: {
      title: 'Your own money put into the business',
      terms: 'my own money into',
      reason:
        'Your own money put into the business is neither a cost nor a sale. It is an owner’s contribution.',
    },
  },
  {
    id: 'timeDeposit',
    verdict: 'no',
    accountId: 'timeDeposit',
    variants: {interest: 'bankInterest'},
    proof: 'statement',
    ja: {
      title: '定期預金への預け入れ',
      terms: '定期預金、定期積金',
      reason: '事業のお金を定期預金に移しても、経費にはなりません。振替として記帳します。',
    },
    en: {
      title: 'Time deposits',
      terms: 'time deposit, term deposit',
      reason: 'Moving business money into a time deposit is not a cost. Book it as a transfer.',
    },
  },
];
