import { type CharacterContext, listCharacterContexts } from './han';
import { applyYiBuSandhi } from './toneSandhi';

interface VariantRule {
  readonly character: string;
  /** The rule applies only after this text. */
  readonly prefix?: string;
  /** If one of these is shown, all of them are accepted. */
  readonly readings: readonly string[];
  /** Accepted when one of `readings` is shown, but not the other way round. */
  readonly extraReadings?: readonly string[];
}

/** Readings that Zhuyin input methods, or usage in Taiwan, treat as interchangeable. */
const VARIANT_RULES: readonly VariantRule[] = [
  { character: '一', readings: ['ㄧˊ'], extraReadings: ['ㄧ'] },
  { character: '一', readings: ['ㄧˋ'], extraReadings: ['ㄧ'] },
  { character: '不', readings: ['ㄅㄨˊ'], extraReadings: ['ㄅㄨˋ'] },
  { character: '個', readings: ['ㄍㄜˋ', 'ㄍㄜ˙'] },
  { character: '們', readings: ['ㄇㄣ˙', 'ㄇㄣˊ'] },
  { character: '什', readings: ['ㄕㄣˊ', 'ㄕㄜˊ'] },
  { character: '甚', readings: ['ㄕㄣˊ', 'ㄕㄜˊ'] },
  { character: '誰', readings: ['ㄕㄟˊ', 'ㄕㄨㄟˊ'] },
  { character: '亞', readings: ['ㄧㄚˇ', 'ㄧㄚˋ'] },
  { character: '括', readings: ['ㄎㄨㄛˋ', 'ㄍㄨㄚ'] },
  { character: '熟', readings: ['ㄕㄡˊ', 'ㄕㄨˊ'] },
  { character: '血', readings: ['ㄒㄧㄝˇ', 'ㄒㄩㄝˋ'] },
  // Particles that input methods list under two tones.
  { character: '啊', readings: ['ㄚ˙', 'ㄚ'] },
  { character: '啦', readings: ['ㄌㄚ˙', 'ㄌㄚ'] },
  { character: '哇', readings: ['ㄨㄚ˙', 'ㄨㄚ'] },
  { character: '嗯', readings: ['ㄣ', 'ㄣ˙'] },
  // 和 is ㄏㄢˋ only as "and", and 兒 is ㄦ only as a suffix.
  { character: '和', readings: ['ㄏㄢˋ'], extraReadings: ['ㄏㄜˊ'] },
  { character: '兒', readings: ['ㄦ'], extraReadings: ['ㄦˊ'] },
  // Words whose last syllable is typed in either the full or the neutral tone.
  { prefix: '東', character: '西', readings: ['ㄒㄧ', 'ㄒㄧ˙'] },
  { prefix: '謝', character: '謝', readings: ['ㄒㄧㄝˋ', 'ㄒㄧㄝ˙'] },
  { prefix: '爸', character: '爸', readings: ['ㄅㄚˋ', 'ㄅㄚ˙'] },
  { prefix: '媽', character: '媽', readings: ['ㄇㄚ', 'ㄇㄚ˙'] },
  { prefix: '哥', character: '哥', readings: ['ㄍㄜ', 'ㄍㄜ˙'] },
  { prefix: '姊', character: '姊', readings: ['ㄐㄧㄝˇ', 'ㄐㄧㄝ˙'] },
  { prefix: '姐', character: '姐', readings: ['ㄐㄧㄝˇ', 'ㄐㄧㄝ˙'] },
  { prefix: '弟', character: '弟', readings: ['ㄉㄧˋ', 'ㄉㄧ˙'] },
  { prefix: '妹', character: '妹', readings: ['ㄇㄟˋ', 'ㄇㄟ˙'] },
  { prefix: '伯', character: '伯', readings: ['ㄅㄛˊ', 'ㄅㄛ˙'] },
  { prefix: '叔', character: '叔', readings: ['ㄕㄨˊ', 'ㄕㄨ˙'] },
  { prefix: '舅', character: '舅', readings: ['ㄐㄧㄡˋ', 'ㄐㄧㄡ˙'] },
  { prefix: '嬸', character: '嬸', readings: ['ㄕㄣˇ', 'ㄕㄣ˙'] },
  { prefix: '記', character: '得', readings: ['ㄉㄜˊ', 'ㄉㄜ˙'] },
  { prefix: '覺', character: '得', readings: ['ㄉㄜˊ', 'ㄉㄜ˙'] },
  { prefix: '鑰', character: '匙', readings: ['ㄔˊ', 'ㄕ˙'] },
  { prefix: '饅', character: '頭', readings: ['ㄊㄡˊ', 'ㄊㄡ˙'] },
  { prefix: '木', character: '頭', readings: ['ㄊㄡˊ', 'ㄊㄡ˙'] },
  { prefix: '舌', character: '頭', readings: ['ㄊㄡˊ', 'ㄊㄡ˙'] },
];

function listVariantReadings(context: CharacterContext, shownReading: string): string[] {
  return VARIANT_RULES.filter(
    (rule) =>
      rule.character === context.character &&
      rule.readings.includes(shownReading) &&
      context.textBefore.endsWith(rule.prefix ?? ''),
  ).flatMap((rule) => [...rule.readings, ...(rule.extraReadings ?? [])]);
}

/** Returns the correct readings of each Han character. The one from `zhuyin` is first. */
export function listAcceptedReadings(hanzi: string, zhuyin: readonly string[]): string[][] {
  const spokenReadings = applyYiBuSandhi(hanzi, zhuyin);
  return listCharacterContexts(hanzi).map((context, index) => {
    const shownReading = zhuyin[index] ?? '';
    const spokenReading = spokenReadings[index] ?? shownReading;
    return [
      ...new Set([shownReading, spokenReading, ...listVariantReadings(context, shownReading)]),
    ];
  });
}
