import {foldGlyphs} from './keywords';

/** Words that are common in business names, in which OCR confuses ゛ with ゜ or drops ー. */
const COMMON_WORDS = [
  'スーパー タクシー パーキング パーク サービス センター ショップ ドラッグ プラザ ベーカリー',
  'コーヒー ラーメン レストラン ダイニング バーガー ビーフ ギャラリー グループ',
  'ジャパン ビジネス ブック スポーツ ステーション コーポレーション',
].flatMap(words => words.split(' '));
/** ァ to ヶ. */
const KATAKANA = Array.from({length: 86}, (_, index) => String.fromCharCode(0x30a1 + index));
const KATAKANA_LOOKALIKES = '口力夕卜工二八才一';
const LOOKALIKE_KATAKANA = 'ロカタトエニハオー';

function createMisreadingPattern(word: string): RegExp {
  const listVariants = (character: string) =>
    KATAKANA.filter(variant => foldGlyphs(variant) === foldGlyphs(character)).join('');
  return new RegExp(
    Array.from(word, character => (character === 'ー' ? 'ー' : `[${listVariants(character)}]`))
      .join('')
      .replace(/ー$/, '(?:ー|(?![ァ-ヶ]))'),
    'g',
  );
}

const MISREADINGS = COMMON_WORDS.map(word => ({word, pattern: createMisreadingPattern(word)}));

/** Corrects the misreadings that a name's own characters reveal. */
export function correctName(name: string): string {
  const text = name
    // Letter-spaced names are read with a space after each character.
    .replace(/ +/g, /^(?:\S +)+\S$/.test(name) ? '' : ' ')
    .replace(/(?<=[あ-ん]{2})(?<![のと])一(?=[あ-ん]{2})/g, 'ー')
    .replace(/(?<=[ァ-ヶ])[口力夕卜工二八才一](?=[ァ-ー])/g, kanji =>
      LOOKALIKE_KATAKANA.charAt(KATAKANA_LOOKALIKES.indexOf(kanji)),
    )
    .replace(/(?<![ァ-ー])[ロカタエニハ](?=\p{sc=Han})/gu, kana =>
      KATAKANA_LOOKALIKES.charAt(LOOKALIKE_KATAKANA.indexOf(kana)),
    );
  return MISREADINGS.reduce((result, {word, pattern}) => result.replace(pattern, word), text);
}
