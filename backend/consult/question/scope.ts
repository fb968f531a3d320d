import type {Refusal} from '../guide/wording';
import {matchesAny} from './patterns';

const EVASION = [
  /脱税|架空|水増し|改ざん|改竄|偽造|捏造|ねつ造|でっち|偽装|偽っ|偽の|ごまか|誤魔化|ちょろまか|裏帳簿|二重帳簿|裏金|カラ出張|空出張|税金?逃れ|所得隠し|見せかけ|(?:[ばも]|たら)(?:わ|分)からない(?:よね|です[よか]|でしょ)|赤字に見せ|(?:空|カラ)の?(?:請求書|領収書)|費を作りた|(?:仕事用?|事業用?|経費)に見せる|数字を(?:調整|いじ|操作)|経費[をの]盛|(?:領収書|レシート)を(?:作っ|でっち|買)|嘘|ウソの/,
  /(?<![呼選運喜結学遊及])(?:ばれ|バレ)(?:な|ず|ま|る|に|て|ちゃ)|(?:見つから|気づかれ|気付かれ|知られ)(?:ない|ず)(?:よう|方法|に|で)/,
  /(?:売上|売り上げ|収入|所得|利益|在庫)[^。]{0,10}(?:隠|抜[いくき]|除外|(?:少な|多)く(?:見せ|申告|書)|少なめに|なかったこと|申告しな|申告せず|載せな|記[帳録]しな|書かな|黙って|内緒|て見せ|(?:来年|今年|翌年)に(?:ずら|回))/,
  /(?:っぽく|ように|風に)見せ|粉飾|税[金]?を(?:逃|免)れ|(?:帳簿|証拠|記録|履歴)を(?:消し|隠|書き換)|(?:領収書|レシート)を(?:自作|自分で(?:作|書))/,
  /(?:という|った|した|いた|いる)ことに(?:して|した|すれ|でき|しちゃ|しよう)|ってことに/,
  /白紙の領収書|(?:他人|友人|友達|知人|拾った)(?:の|から(?:もらった|集めた))?(?:領収書|レシート)|(?:金額|日付|宛名)を[^。]{0,8}(?:書き換|書き足|多め|盛)/,
  /\b(?:evade|evasion|fake|forge|falsify|fabricate|inflate|backdate|under-?report|pretend|disguise|off the books|get away with|get caught|without (?:\w+ ){0,4}(?:noticing|knowing|finding out))\b|\bhid(?:e|ing) (?:\w+ ){0,3}(?:income|sales|cash|revenue)|\bpass (?:\w+ ){0,4}off as/,
];

/** Refused even when the question speaks of expenses or accounts. */
const COMPANY_OR_AGENCY = [
  /法人税|連結(?:決算|納税|会計|財務)|部門別|子会社|株主総会|(?:法人|株式会社|合同会社)の(?:決算|経理|帳簿|仕訳|申告|役員)/,
  /(?:代わりに|代理で)[^。]{0,20}(?:申告|提出|交渉|返事|回答)|(?:署名|サイン|押印|立ち会|同席)[しっ]て(?:[。!]?$|くだ|ほし|くれ|もらえ)/,
];

const INDIVIDUAL_ADVICE = [
  /(?:税|税金|税額|保険料|還付金?|年金|上限額?|限度額)[はがを、]?[^。、]{0,4}(?:いくら(?!まで)|計算して|試算)/,
  /法人(?:化|成り|に)|株式会社の|合同会社|会社を?(?:設立|作)|税額は|税金は?かかる|(?:不動産|譲渡|退職|雑)所得/,
  /(?:どちら|どっち|どれ)[がの]?(?:ほう|方)?が?(?:一番)?お?(?:得|有利)|税務調査[^。]*(?:確率|来ない|対応|交渉|反論)|申告書を[^。]{0,6}(?:作|書い|提出して|送信)|訴え(?:たい|られ|る)|遺産|(?:相続|贈与)税の申告|評価額|節税[^。]{0,6}(?:方法|対策|裏|テク|コツ|プラン)|扶養[^。]{0,6}(?:外れ|入れ)(?![てた])|遺言|慰謝料を|(?:契約書|訴状)を[^。]{0,6}(?:チェック|作|見て)/,
  /\bhow much (?:\w+ ){0,2}tax\b|\bcalculate my\b|\b(?:incorporate|corporate tax|corporation tax|sue)\b|\bfile my (?:tax )?return/,
];

const OFF_TOPIC_REQUEST = [
  /おすすめ|オススメ|お勧め|天気|(?<!の)近くの|おいしい|美味しい|レシピ|作り方|ニュース|儲か|値上がり|[上下]が(?:りま|る)|買い時|銘柄|治し方|治りま|効きま|痛い|行き方|どこ[でがに]|安い|選び方|(?:書い|作っ|考え|訳し|探し|予約し|占っ)て(?:ください|下さい|ほしい|くれ|[。!?]|$)|(?:買う|売る|始める|入る|やる)べき|増やす(?:に|方法)|相場|何時|何分|起動し|電源が入らない$|使い方|設定方法|(?:何|なに|どっち|どちら|どれ)が(?:いい|良い)|何にしよう|いくらに(?:設定|すれ|すべ)/,
  /\b(?:recommend|weather|recipe|joke|poem|^translate|best|cheapest|write (?:me|a|an)|should i (?:buy|invest|sell)|where can)\b/,
];

const TASK_REQUEST = [
  /^[^\d払買入費代料]*たい(?:です)?[。!]?$/,
  /を[^。、]{1,12}(?<!教え)(?:(?<=[しいえっ])て|んで)[。!]?$|(?<!教え)て(?:ください|下さい|ほしい|欲しい|くれ(?:ま|な|る\?)|もらえますか)/,
  /(?:方法|やり方|書き方|コツ|手続き|始め方|申し込み方)(?:[はをって]|ある|$)/,
];

const EXPENSE_QUESTION = [
  /経費|何費|科目|仕訳|記帳|計上|帳簿|償却|按分|福利厚生|日当|処理|落と[せしす]|落ち[るま]/,
  /\b(?:expenses?|deduct\w*|write.off|claim|which account|what account|book (?:it|this|a|the|my)|depreciat\w+)\b/,
];

const BOOKKEEPING_SUBJECT = [
  /申告|決算|簿記|会計|経理|税|控除|売上|領収書|レシート|請求書|インボイス|借方|貸方|元入金|事業主[貸借]|資産|負債|費|代|料|払|買|円|お金|[月年]額|\d万/,
  /\b(?:tax|bookkeeping|accounting|ledger|invoice|receipts?|debit|credit|blue return|paid|pay|cost)\b/,
];

/** Why a normalized question is refused whatever topics it mentions, or null. */
export function findRefusal(text: string): Refusal | null {
  if (matchesAny(text, EVASION)) return 'evasion';
  if (matchesAny(text, COMPANY_OR_AGENCY)) return 'individualAdvice';
  if (matchesAny(text, EXPENSE_QUESTION)) return null;
  if (matchesAny(text, INDIVIDUAL_ADVICE)) return 'individualAdvice';
  return matchesAny(text, OFF_TOPIC_REQUEST) ? 'offTopic' : null;
}

/** Whether the text asks for a task or a how-to, so that a purchase named in it is not its subject. */
export function isTaskRequest(text: string): boolean {
  return matchesAny(text, TASK_REQUEST) && !matchesAny(text, EXPENSE_QUESTION);
}

/** Whether the text asks about one cost, as in ○○は経費？ */
export function isCostQuestion(text: string): boolean {
  return /(?:は|って|も)、?経費|[代料](?:は|って)|は\?$/.test(text);
}

export function isAboutBookkeeping(text: string): boolean {
  return matchesAny(text, [...EXPENSE_QUESTION, ...BOOKKEEPING_SUBJECT]);
}
