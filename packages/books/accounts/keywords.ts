import {foldText} from '../text';
import type {DefaultAccountId} from './defaultChart';

/** Everyday words for what each account holds, separated by spaces. */
const KEYWORDS: Partial<Record<DefaultAccountId, string>> = {
  travel:
    '電車 でんしゃ バス代 路線バス 高速バス タクシー 新幹線 飛行機 航空券 ホテル 宿泊 出張 駐車 パーキング 高速 運賃 乗車 定期券 交通費 ETCカード ETC利用 地下鉄 鉄道 電鉄 きっぷ 切符 レンタカー train taxi flight hotel parking',
  communication:
    'スマホ 携帯 電話 インターネット 回線 切手 郵便 サーバー ドメイン デンワ ツウシン 通信 けいたい プロバイダ はがき レターパック wifi phone internet postage hosting',
  supplies:
    '文房具 ぶんぼうぐ 文具 ブング 工具 電機 電器 事務用品 コピー用紙 インク トナー 電池 パソコン周辺 ケーブル 日用品 備品 stationery toner cable',
  meetings:
    'カフェ 喫茶 珈琲 コーヒー 打ち合わせ 打合せ うちあわせ ランチ 食堂 会議室 cafe coffee lunch meeting',
  entertainment: '会食 飲み会 居酒屋 接待 手土産 お中元 お歳暮 贈答 祝儀 香典 dinner gift',
  publications: '書籍 書店 書房 ショテン 本屋 雑誌 新聞 電子書籍 資料 magazine newspaper bookstore',
  utilities:
    '電気代 電気料 電力 ガス代 ガス料 水道 灯油 光熱費 デンキリヨウ デンキダイ デンリヨク ガスリヨウ ガスダイ スイドウ electricity water',
  rent: '家賃 ヤチン 事務所代 月極 賃料 共益費 コワーキング coworking',
  advertising: '広告 チラシ 名刺 ホームページ 宣伝 看板 印刷所 印刷代 インサツ flyer',
  shipping: '宅配 宅急便 送料 ゆうパック 梱包 段ボール 発送 courier parcel',
  fees: '手数料 テスウリヨウ 税理士 サブスク 利用料 subscription',
  outsourcing: '外注 業務委託 下請 contractor',
  training: 'セミナー 講座 研修 勉強会 受講 seminar course',
  vehicleCosts: 'ガソリン 軽油 石油 給油 洗車 車検 タイヤ petrol fuel',
  taxesAndDues: '印紙 事業税 固定資産税 自動車税 証明書',
  insurance: '火災保険 自動車保険 賠償保険 自賠責',
  repairs: '修理 修繕 メンテナンス repair',
  purchases: '仕入 材料 食材 stock material',
  wages: '給料 給与 アルバイト パート代 salary',
  interest: '利息 利子',
  membershipDues: '会費 商工会 組合費',
  leases: 'リース料 リース代',
  equipment: 'パソコン カメラ本体 エアコン 10万円以上 computer',
  sales: '売上 報酬 請求 原稿料 invoice',
  miscellaneousIncome: '補助金 助成金 給付金 grant',
  prepayments: 'チャージ 電子マネー suica pasmo',
  otherPayables: 'クレジットカード クレカ',
  loansPayable: '融資 借入 返済',
  ownerDrawings:
    '生活費 私用 プライベート 所得税 住民税 年金 健康保険 国保 ふるさと納税 ネンキン コクホ コクミンケンコウ ケンコウホケン シヨトクゼイ ジユウミンゼイ シケンミンゼイ private personal',
};

const FOLDED_KEYWORDS = new Map(
  Object.entries(KEYWORDS).map(([accountId, words]) => [accountId, words.split(' ').map(foldText)]),
);

export function getFoldedKeywords(accountId: string): readonly string[] {
  return FOLDED_KEYWORDS.get(accountId) ?? [];
}

/** Ids of the accounts with a keyword in the text, most matches first. */
export function findKeywordAccountIds(text: string): string[] {
  const foldedText = foldText(text);
  return [...FOLDED_KEYWORDS]
    .map(([accountId, keywords]) => ({
      accountId,
      matchCount: keywords.filter(keyword => foldedText.includes(keyword)).length,
    }))
    .filter(({matchCount}) => matchCount > 0)
    .sort((left, right) => right.matchCount - left.matchCount)
    .map(({accountId}) => accountId);
}
