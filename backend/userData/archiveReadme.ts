export const ARCHIVE_README = `あおとじ 書き出しデータ / Aotoji data export

journal.csv
  記帳済みの仕訳です。表計算ソフトで開けます。金額は円・税込です。
  Posted entries, one row per line, for spreadsheets. Amounts are yen, tax included.

evidence/
  レシートの写真、PDF、明細です。journal.csv の「証憑ファイル」列から探せます。
  Receipt photos, PDFs and statements. The column 証憑ファイル of journal.csv names them.

records/
  仕訳（下書きと削除済みを含む）、勘定科目、取引先、固定資産などの現在の内容です。
  Every record as it is now: entries (drafts and deleted ones too), accounts, assets and so on.

history.json
  すべての登録・訂正・削除の履歴です。時刻は協定世界時（日本時間の9時間前）です。
  Every creation, correction and deletion. Times are UTC.

consultations.json
  AI相談の履歴です。
  The consultation history.

account.json
  メールアドレス、プラン、自動仕訳の利用件数です。
  Your e-mail address, plan and monthly usage.

文字コードはUTF-8です。JSONファイルはテキストエディタで開けます。
All text is UTF-8. JSON files open in any text editor.
`;
