export const check = {
  title: '申告前チェック',
  readiness: {
    daysLeft: '申告期限 {{date}}まで {{count}}日',
    dueToday: '申告期限は今日（{{date}}）です',
    deadline: '申告期限 {{date}}',
    remaining: 'あと{{total}}件で準備完了',
    ready: '申告の準備完了',
    clearSoFar: 'ここまで問題なし',
    counts: '要修正 {{errors}}・要確認 {{warnings}}・対応済み {{resolved}}',
    passed: '{{total}}項目のうち{{passed}}項目は問題なし',
  },
  allClear: {
    title: '気になる点はありません',
    message: '{{count}}項目を確認しました。レポートを開くと、申告書に写す金額がわかります。',
    openReports: 'レポートを見る',
  },
  closedYear: '{{year}}年は締め済みです。直すときは、決算の画面で締めを解除してください。',
  mustFix: '要修正',
  none: 'ありません',
  seeOthers: 'ほか{{total}}件を見る',
  group: {
    emptyTitle: 'この項目は問題ありません',
    emptyMessage: '記帳が変わると、自動でもう一度確認します。',
    backToCheck: 'チェックに戻る',
  },
  checks: {
    needsReview: '確認が必要',
    amountUnconfirmed: '金額未確定',
    noEvidence: '証憑なし',
    duplicate: '重複の可能性',
    unpostedDrafts: '下書きが残っています',
    unbalancedEntry: '貸借の不一致',
    unappliedChange: '反映されなかった変更',
    receiptMismatch: 'レシートと違う金額',
    negativeBalance: '残高がマイナス',
    wrongSide: '記帳漏れの可能性',
    oldReceivable: '入金のない請求',
    openSuspense: '精算していないお金',
    paymentAsSale: '売上の二重計上',
    netOfWithholding: '手取り額で記帳した売上',
    nonBusinessIncome: '事業の収入ではない入金',
    paymentAsExpense: '経費の二重計上',
    privateExpense: '経費にならない支払い',
    loanPrincipal: '経費にした借入の返済',
    depositExpensed: '経費にした敷金・保証金',
    topUpExpensed: '経費にしたチャージ',
    cardBillExpensed: '経費にしたカード代金',
    missingMonth: '毎月の支払いの抜け',
    digitSlip: '桁の間違いの可能性',
    oddAccount: 'いつもと違う科目',
    excessMiscellaneous: '雑費が多すぎます',
    likelyFixedAsset: '10万円以上の買い物',
    wrongTaxCategory: '税区分の誤り',
    oddTaxCategory: 'いつもと違う税区分',
    salesThreshold: '売上が1,000万円超',
    yearEndStep: '決算の作業',
    depreciationMethod: '償却方法の条件',
    assetLedger: '資産台帳のずれ',
  },
  causes: {
    doubtfulReading: {
      problem: '読み取れなかった項目があります。',
      advice: 'そのままでは金額や年がずれるおそれがあります。写真と見比べて、記帳してください。',
    },
    flaggedForReview: {
      problem: '内容の確認が済んでいません。',
      advice: '誤りがあると申告する金額が変わります。日付・金額・科目を確かめてください。',
    },
    amountUnconfirmed: {
      problem: '金額が決まっていません。',
      advice: '金額が決まるまで、正しい合計が出せません。レシートや請求書の金額を入れてください。',
    },
    noEvidence: {
      problem: '「{{payee}}」の{{total}}件（{{amount}}）に、レシートや請求書がありません。',
      advice:
        '証憑（支払いの証拠）がないと、経費と認められないことがあります。写真かファイルを添付するか、紙で保管していれば対応済みにします。',
    },
    fareWithoutEvidence: {
      problem: '「{{payee}}」の{{total}}件（{{amount}}）に、領収書がありません。',
      advice:
        '電車やバスは領収書が出ないため、日付・区間・用件の記録で足ります。記録が正しければ、対応済みにします。',
    },
    similarEntries: {
      problem: '同じ金額の似た取引が、近い日付にあります。',
      advice: '同じ取引なら二重に数えられています。まとめても、添付した証憑はすべて残ります。',
    },
    sameDocument: {
      problem: '同じ写真やファイルから、2件が作られています。',
      advice: '同じ取引なら二重に数えられています。まとめても、添付した証憑はすべて残ります。',
    },
    copyOfClosedEntry: {
      problem: '締め済みの年に、同じ取引らしい記帳があります。',
      advice:
        '締め済みの仕訳にはまとめられません。同じ取引なら、この年のほうを開いて削除してください。',
    },
    unpostedDrafts: {
      problem: '記帳していない下書きが{{total}}件あります。',
      advice: '下書きは、売上にも経費にも入りません。内容を確かめて、記帳するか破棄してください。',
    },
    unbalancedEntry: {
      problem: '借方と貸方の合計が {{amount}} ずれています。',
      advice: 'このままでは決算書の合計が合いません。仕訳を開いて、金額をそろえてください。',
    },
    lostChange: {
      problem: '{{date}}の変更は、別の端末での変更と重なったため反映されていません。',
      advice: 'いまは別の端末の内容が使われています。こちらが正しければ、もう一度反映します。',
    },
    rejectedChange: {
      problem: '{{date}}の変更は、同期のときに受け付けられませんでした。',
      advice:
        'この内容は帳簿に入っていません。その年が締め済みなら解除してから、もう一度反映します。',
    },
    receiptMismatch: {
      problem: '記帳は {{actual}} ですが、レシートは {{expected}} です。',
      advice:
        '証憑と違う金額は、あとで説明できません。私用の分を除いたのであれば、対応済みにします。',
    },
    negativeCash: {
      problem: '{{date}}に{{account}}の残高が {{actual}} になります（不足は最大 {{amount}}）。',
      advice:
        '現金がマイナスの帳簿は信用されません。個人のお金で払ったか、引き出しや売上の記帳漏れ、日付の誤りがありませんか？',
    },
    negativeBank: {
      problem: '{{date}}に{{account}}の残高が {{actual}} になります（不足は最大 {{amount}}）。',
      advice:
        '入金の記帳漏れがあると、売上も少なくなります。通帳と見比べ、開始残高も確かめてください。',
    },
    overpaidLiability: {
      problem: '{{account}}を、記帳した額より {{amount}} 多く支払っています。',
      advice:
        'もとの請求や借入が抜けていると、経費や残高が正しくなりません。その記帳か開始残高を追加してください。',
    },
    negativeAsset: {
      problem: '{{account}}が、記帳した額より {{amount}} 多く減っています。',
      advice:
        '残高がマイナスのまま決算書に載ります。もとの請求やチャージの記帳か、開始残高を追加してください。',
    },
    overpaidByCustomer: {
      problem: '「{{payee}}」からの入金が、請求より {{amount}} 多くなっています。',
      advice:
        '売上の記帳が抜けていると、申告漏れになります。売上を追加するか、前払いなら「前受金」に直してください。',
    },
    overpaidToSupplier: {
      problem: '「{{payee}}」への支払いが、請求より {{amount}} 多くなっています。',
      advice:
        '請求書の記帳が抜けていると、経費が少なくなり、税金を払いすぎます。その請求書を記帳してください。',
    },
    oldReceivable: {
      problem: '「{{payee}}」への請求 {{amount}} が、90日を過ぎても未入金です。',
      advice:
        '未入金でも税金はかかります。入金の記帳漏れがないか確かめ、まだなら取引先に連絡しましょう。',
    },
    oldOpeningReceivable: {
      problem: '前の年から繰り越した売掛金 {{amount}} が残っています。',
      advice:
        'その入金を今年の売上にしていると、二重に課税されます。年のはじめの入金と開始残高を確かめてください。',
    },
    openSuspense: {
      problem: '{{account}} {{amount}} が精算されていません。',
      advice:
        '内容が決まるまで、経費にも収入にもなりません。何のお金だったかを決めて、科目を直してください。',
    },
    paymentAsSale: {
      problem: '請求済みの代金の入金 {{amount}} が、もう一度売上になっています。',
      advice: '売上が二重になり、税金を払いすぎます。請求に対する入金に直します。',
    },
    netOfWithholding: {
      problem: '{{actual}} は、{{expected}} の報酬から源泉所得税を引いた額と一致します。',
      advice:
        '売上は引かれる前の額で記帳します。直すと、前払いした税金 {{amount}} を申告で差し引けます。',
    },
    withholdingAbsent: {
      problem: 'いつも源泉徴収をする取引先ですが、この売上 {{actual}} にはありません。',
      advice:
        '手取り額で記帳すると、前払いした税金を申告で差し引けません。請求書の金額と見比べてください。',
    },
    interestAsRevenue: {
      problem: '利息や配当 {{amount}} が{{account}}に入っています。',
      advice:
        '税金を引かれて入金されるもので、事業の収入ではありません。「{{expectedAccount}}」に直します。',
    },
    taxRefundAsRevenue: {
      problem: '税金の還付 {{amount}} が{{account}}に入っています。',
      advice:
        '払いすぎた税金が戻っただけなので、収入にすると余計に課税されます。「{{expectedAccount}}」に直します。',
    },
    privateIncomeAsRevenue: {
      problem: '事業以外の入金 {{amount}} が{{account}}に入っています。',
      advice:
        '給与・年金・手当や自分のお金は、事業の収入ではありません。「{{expectedAccount}}」に直します。',
    },
    loanAsRevenue: {
      problem: '借りたお金 {{amount}} が{{account}}に入っています。',
      advice: '返すお金は収入ではなく、税金もかかりません。「{{expectedAccount}}」に直します。',
    },
    paymentAsExpense: {
      problem: '記帳済みの請求書の支払い {{amount}} が、もう一度{{account}}になっています。',
      advice:
        '経費が二重になり、あとで追加の税金がかかります。「{{expectedAccount}}」の支払いに直します。',
    },
    privateTax: {
      problem: '個人の税金 {{amount}} が{{account}}に入っています。',
      advice:
        '所得税や住民税は経費にできず、あとで追加の税金がかかります。「{{expectedAccount}}」に直します。',
    },
    staffTax: {
      problem: '預かった税金の納付 {{amount}} が{{account}}に入っています。',
      advice:
        '給料や報酬の一部として経費になっているため、二重になります。「{{expectedAccount}}」に直します。',
    },
    fine: {
      problem: '罰金や延滞税 {{amount}} が{{account}}に入っています。',
      advice: '仕事中のものでも、経費にはできません。「{{expectedAccount}}」に直します。',
    },
    personalDeduction: {
      problem: '個人の年金・保険など {{amount}} が{{account}}に入っています。',
      advice:
        '経費にはできませんが、多くは申告書の「所得控除」で差し引けます。「{{expectedAccount}}」に直します。',
    },
    ownPay: {
      problem: '自分への給料 {{amount}} が{{account}}に入っています。',
      advice:
        '事業主の取り分は利益そのもので、経費にはできません。「{{expectedAccount}}」に直します。',
    },
    livingCost: {
      problem: '生活のための支出 {{amount}} が{{account}}に入っています。',
      advice: '仕事に必要な支出だけが経費になります。私用なら「{{expectedAccount}}」に直します。',
    },
    loanPrincipal: {
      problem: '返済 {{amount}} の全額が{{account}}に入っています。',
      advice: '経費になるのは利息だけです。返済予定表を見て、元金の分を分けてください。',
    },
    depositExpensed: {
      problem: '敷金や保証金が{{account}}に入っています。',
      advice: 'あとで戻るお金は経費になりません。戻る分を「{{expectedAccount}}」に分けます。',
    },
    topUpExpensed: {
      problem: 'チャージ {{amount}} が{{account}}に入っています。',
      advice:
        '経費になるのは使ったときです。乗車や買い物も記帳すると二重になるため、「{{expectedAccount}}」に直します。',
    },
    cardBillExpensed: {
      problem: 'カードの引落し {{amount}} が{{account}}に入っています。',
      advice:
        '買い物は使った日に経費になっているため、二重になります。「{{expectedAccount}}」の支払いに直します。',
    },
    cardBillUnitemized: {
      problem: 'カードの引落し {{amount}} が、まとめて経費になっています。',
      advice:
        '何を買ったかがわからず、私用の分も混ざります。カードの明細を取り込むと、この引落しを直せます。',
    },
    missingMonth: {
      problem: '毎月の{{account}}のうち、{{month}}の「{{payee}}」がありません。',
      advice: '記帳漏れなら経費が少なくなり、税金を払いすぎます。支払っていれば追加してください。',
    },
    digitSlip: {
      problem: 'いつもは {{expected}} ほどですが、この取引は {{actual}} です。',
      advice: '桁を間違えると、利益が大きく変わります。請求書やレシートと見比べてください。',
    },
    oddAccount: {
      problem: 'いつもは「{{expectedAccount}}」ですが、この1件だけ「{{account}}」です。',
      advice: '同じ支払いを同じ科目にそろえると、決算書の内訳が正しくなります。',
    },
    excessMiscellaneous: {
      problem: '雑費が {{amount}} あり、経費の1割を超えています。',
      advice:
        '中身の見えない経費が多いと、税務署の目に留まります。当てはまる科目に振り分けてください。',
    },
    likelyFixedAsset: {
      problem: '{{amount}} の買い物が{{account}}に入っています。',
      advice:
        '1つ10万円以上のものは、固定資産への登録が必要です。特例を選べば、今年の経費にできることもあります。',
    },
    untaxedItem: {
      problem: '消費税のかからない{{account}}が「{{actualTaxCategory}}」になっています。',
      advice: '納める消費税の計算が変わります。「{{expectedTaxCategory}}」に直します。',
    },
    standardRateItem: {
      problem: '軽減税率の対象ではないものが「{{actualTaxCategory}}」になっています。',
      advice:
        '8%は、お酒と外食を除く飲食料品と新聞だけです。納める消費税が変わるため、「{{expectedTaxCategory}}」に直します。',
    },
    reducedRateItem: {
      problem: '持ち帰りの飲食料品が「{{actualTaxCategory}}」になっています。',
      advice:
        '納める消費税の計算が変わります。レシートや請求書が8%なら、「{{expectedTaxCategory}}」に直します。',
    },
    oddTaxCategory: {
      problem:
        'いつもは「{{expectedTaxCategory}}」ですが、この取引は「{{actualTaxCategory}}」です。',
      advice: '納める消費税の計算が変わります。請求書やレシートの税率と見比べてください。',
    },
    salesThreshold: {
      problem: 'この年の課税売上は {{actual}} です。',
      advice:
        '2年後は消費税の申告が必要になり、3割特例などの特例も使えません。届出と、簡易課税を選ぶかどうかを確かめておきましょう。',
    },
    stepMissing: {
      problem: '{{step}}がまだ記帳されていません。',
      advice: '記帳するまで、この年の利益は確定しません。申告の前に済ませてください。',
    },
    stepOutOfDate: {
      problem: '{{step}}を記帳したあとに、もとの数字が変わりました。',
      advice: '古い計算のままでは、利益がずれます。もう一度記帳すると、前の仕訳と置き換わります。',
    },
    manualDepreciation: {
      problem: '固定資産台帳にない減価償却費が {{amount}} あります。',
      advice:
        '決算書の金額と内訳が合いません。資産を台帳に登録し、手入力の仕訳は削除してください。2007年3月以前の資産の分なら、対応済みにします。',
    },
    methodNotAllowed: {
      problem: '「{{asset}}」の償却方法は認められず、経費の額が誤りになります。',
      advice: '{{methodProblem}}',
    },
    businessMonthsUnknown: {
      problem: 'この年に開業した場合、「{{asset}}」は少額特例の上限を超えるかもしれません。',
      advice: '資産の「編集」で、この年に事業をした月数を選んでください。',
    },
    ledgerDifference: {
      problem: '{{account}}の残高は {{actual}} ですが、固定資産台帳では {{expected}} です。',
      advice:
        '台帳にない資産は経費になりません。台帳への登録か、購入の記帳・開始残高の抜けを確かめてください。',
    },
  },
  steps: {
    apportion: '家事按分',
    depreciation: '減価償却',
    inventory: '棚卸',
  },
  origins: {
    receipt: 'レシート',
    statement: '明細',
    calendar: 'カレンダー',
    typed: '手入力',
    yearEnd: '決算',
  },
  links: {
    entries: '仕訳を見る',
    review: '内容を確認する',
    edit: '仕訳を直す',
    drafts: '下書きを見る',
    attach: '証憑を添付する',
    import: '明細を取り込む',
    registerAsset: '固定資産にする',
    assets: '台帳を開く',
    changeMethod: '資産を開く',
    inventory: '棚卸をする',
    history: '履歴を見る',
    addEntry: '記帳を追加する',
  },
  fixes: {
    merge: '1件にまとめる',
    setAmount: '金額を入力する',
    moveAccount: '科目を直す',
    splitLine: '経費から分ける',
    setTaxCategory: '税区分を直す',
    grossUp: '請求額に直す',
    settleInvoice: '入金に直す',
    payPrivately: '個人のお金に直す',
    addEntry: 'この月を追加する',
    postStep: '計算して記帳する',
    reapplyChange: 'もう一度反映する',
  },
  fix: {
    apply: 'この内容で直す',
    applied: '直しました',
    stale: 'この記録は別の操作で変わりました。最新の内容をもう一度確かめてください。',
    before: 'いまの仕訳',
    after: '直したあと',
    profitChange: '利益への影響',
    noChange: '変わりません',
    moreEntries: 'ほかに{{total}}件の仕訳も直します。',
    otherRecords:
      '仕訳以外の記録（設定や台帳など）{{total}}件を、この変更の内容にします。{{names}}',
    historyNote: 'この変更は、仕訳の履歴に残ります。',
    payPrivatelyHint:
      '現金が足りなかった日の支払いです。本当に個人の財布から払ったものなら直します。引き出しや売上の記帳漏れなら、そちらを記帳してください。',
    account: '正しい科目',
    amount: '正しい金額',
    part: 'うち {{name}}',
    withholding: '源泉所得税',
    belowParts: '内訳の合計 {{amount}} より大きい金額にするか、内訳を直してください。',
    gross: '請求書の金額（源泉徴収の前）',
    principal: '元金の額',
    refundable: 'あとで戻る額',
    amountRange: '{{min}}から{{max}}までの金額を入力してください。',
    accountRequired: '科目を選んでください。',
    kept: '残す',
    voided: '削除する',
    evidenceKept: '証憑{{total}}点は、残す仕訳にまとめます。',
  },
  resolve: {
    action: '対応済みにする',
    all: '{{total}}件すべて対応済みにする',
    notDuplicate: '別の取引',
    explanation: '帳簿は変えずに、一覧から外します。金額や日付が変わると、もう一度表示されます。',
    errorWarning: '確実な誤りが含まれています。直さないと、誤った金額で申告することになります。',
    reason: '理由（任意）',
    reasons: {
      correct: '確認済み・問題なし',
      paper: '紙で保管している',
      notIssued: '領収書が出ない',
    },
    done: '{{total}}件を対応済みにしました',
  },
  resolved: {
    title: '対応済み',
    reason: '理由：{{reason}}',
    reopen: '未対応に戻す',
    reopened: '未対応に戻しました',
    emptyTitle: '対応済みの項目はありません',
    emptyMessage: '直さなくてよい項目を「対応済み」にすると、理由と一緒にここに残ります。',
  },
};
