export const plan = {
  errors: {quota_exceeded: '今月の自動仕訳の上限に達しました。手入力は無料で続けられます。'},
};
