export const plan = {
  title: 'プラン',
  current: 'ご利用中のプラン',
  usageLabel: '今月の自動仕訳',
  usage: '{{used}} / {{limit}}件',
  resetsOn: '次のリセット',
  paidUntil: '契約期間：{{date}}まで',
  explanation:
    'プランで変わるのは、レシート読取と明細取込の件数だけです。手入力、決算、レポートはどのプランでも使い放題です。',
  tiers: {free: 'フリー', standard: 'スタンダード', premium: 'プレミアム', vip: 'VIP'},
  tierHints: {
    free: '手入力が中心の方に',
    standard: 'レシートが1日1枚ほどの方に',
    premium: 'カードや口座の明細も取り込む方に',
    vip: '1年分のまとめ記帳に',
  },
  monthlyLimit: '月{{limit}}件',
  buy: '{{tier}}を購入',
  purchased: '{{tier}}になりました',
  deferred: '次の更新日から{{tier}}になります',
  restore: '購入を復元',
  restored: '購入を復元しました',
  terms:
    '料金は、お支払いの前にストアの画面で確認できます。ストアで解約するまで自動で更新されます。',
  cancelInStore:
    'フリーに戻すには、ストアのサブスクリプション設定で解約してください。帳簿はそのまま使えます。',
  purchasesUnavailable: 'このバージョンのアプリでは、プランの購入と復元はできません。',
  readingRefused:
    '今月の自動仕訳の上限に達したため、読み取れなかったレシートがあります。写真は下書きに残してあり、プランの変更後か来月に自動で読み取ります。',
  stale: 'サーバーにつながらないため、最後に確認した内容を表示しています。',
  errors: {
    quota_exceeded: '今月の自動仕訳の上限に達しました。手入力は無料で続けられます。',
    plan_managed_on_web:
      'このプランはWebで管理されています。変更や解約は、お申し込みをしたWebサイトで行ってください。',
    purchase_refused:
      'ストアでお支払いを確認できず、プランは変わっていません。お支払いが済んだら「購入を復元」を押してください。',
    purchase_owned_by_other_user:
      'この購入は別のアカウントで使われています。購入したときのアカウントでログインしてください。',
    nothing_to_restore:
      '復元できる購入がありません。購入したときのストアのアカウントか確かめてください。',
    store_unavailable:
      'ストアに確認できませんでした。お支払いが済んでいれば、少し待ってから「購入を復元」を押してください。',
  },
};
