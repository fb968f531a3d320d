/**
 * Chain spellings that are also surnames, place names or common words, separated by spaces.
 * They identify a chain only on their own or with a branch name.
 */
export const AMBIGUOUS_NAMES = [
  'ライフ サミット オーケー トライアル ポプラ カスミ オオゼキ ヤマザワ ヤマナカ コーヨー 万代 やまや',
  'ノジマ Nojima コジマ ツクモ シモジマ ミスミ MISUMI モリサワ しまむら はるやま AOKI 大丸 そごう',
  'Apple Zoom HANDS ハンズ LOFT ロフト Watts ウォンツ グッデイ タイムズ ジェームス ジョナサン',
  'ジョイフル 松屋 梅の花 木曽路 赤福 ロイズ 不二家 日本通信 GU ジーユー',
  'サガミ ツルヤ TSURUYA マルハチ ユニバース エブリイ エコス サンディ ルミエール フレスコ ANDERSEN',
].flatMap(names => names.split(' '));
