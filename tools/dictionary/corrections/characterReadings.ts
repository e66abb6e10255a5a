import { parseTable } from './parseTable';

// These tables are model-labelled.

/** The reading of a character that stands alone, when no context rule applies. */
export const DEFAULT_READINGS = parseTable(`
  的:ㄉㄜ˙ 了:ㄌㄜ˙ 著:ㄓㄜ˙ 得:ㄉㄜˊ 地:ㄉㄧˋ 和:ㄏㄢˋ 為:ㄨㄟˊ 長:ㄔㄤˊ 還:ㄏㄞˊ
  都:ㄉㄡ 行:ㄒㄧㄥˊ 重:ㄓㄨㄥˋ 會:ㄏㄨㄟˋ 說:ㄕㄨㄛ 好:ㄏㄠˇ 要:ㄧㄠˋ 中:ㄓㄨㄥ
  大:ㄉㄚˋ 只:ㄓˇ 沒:ㄇㄟˊ 看:ㄎㄢˋ 給:ㄍㄟˇ 把:ㄅㄚˇ 那:ㄋㄚˋ 哪:ㄋㄚˇ 這:ㄓㄜˋ
  誰:ㄕㄟˊ 個:ㄍㄜˋ 幾:ㄐㄧˇ 少:ㄕㄠˇ 當:ㄉㄤ 將:ㄐㄧㄤ 與:ㄩˇ 種:ㄓㄨㄥˇ 教:ㄐㄧㄠ
  數:ㄕㄨˋ 量:ㄌㄧㄤˋ 分:ㄈㄣ 間:ㄐㄧㄢ 相:ㄒㄧㄤ 應:ㄧㄥ 處:ㄔㄨˋ 發:ㄈㄚ 便:ㄅㄧㄢˋ
  更:ㄍㄥˋ 難:ㄋㄢˊ 空:ㄎㄨㄥ 乾:ㄍㄢ 倒:ㄉㄠˋ 差:ㄔㄚ 轉:ㄓㄨㄢˇ 傳:ㄔㄨㄢˊ
  調:ㄊㄧㄠˊ 背:ㄅㄟˋ 假:ㄐㄧㄚˇ 曾:ㄘㄥˊ 朝:ㄔㄠˊ 藏:ㄘㄤˊ 彈:ㄊㄢˊ 覺:ㄐㄩㄝˊ
  樂:ㄌㄜˋ 興:ㄒㄧㄥ 強:ㄑㄧㄤˊ 稱:ㄔㄥ 盛:ㄕㄥˋ 挑:ㄊㄧㄠ 散:ㄙㄢˋ 縫:ㄈㄥˋ 扇:ㄕㄢˋ
  磨:ㄇㄛˊ 泡:ㄆㄠˋ 鋪:ㄆㄨ 撒:ㄙㄚˇ 吐:ㄊㄨˇ 塞:ㄙㄞ 薄:ㄅㄛˊ 剝:ㄅㄛ 削:ㄒㄧㄠ
  血:ㄒㄧㄝˇ 熟:ㄕㄡˊ 露:ㄌㄨˋ 落:ㄌㄨㄛˋ 省:ㄕㄥˇ 參:ㄘㄢ 率:ㄌㄩˋ 降:ㄐㄧㄤˋ
  校:ㄒㄧㄠˋ 角:ㄐㄧㄠˇ 惡:ㄜˋ 度:ㄉㄨˋ 累:ㄌㄟˋ 喝:ㄏㄜ 嚇:ㄒㄧㄚˋ 卷:ㄐㄩㄢˋ
  圈:ㄑㄩㄢ 擔:ㄉㄢ 悶:ㄇㄣ 漂:ㄆㄧㄠ 奇:ㄑㄧˊ 切:ㄑㄧㄝ 曲:ㄑㄩˇ 宿:ㄙㄨˋ 似:ㄙˋ
  載:ㄗㄞˋ 折:ㄓㄜˊ 鑽:ㄗㄨㄢ 漲:ㄓㄤˇ 子:ㄗˇ 兒:ㄦˊ 頭:ㄊㄡˊ 們:ㄇㄣ˙ 麼:ㄇㄜ˙
  什:ㄕㄣˊ 嗎:ㄇㄚ˙ 呢:ㄋㄜ˙ 吧:ㄅㄚ˙ 啊:ㄚ˙ 呀:ㄧㄚ˙ 啦:ㄌㄚ˙ 嘛:ㄇㄚ˙ 哇:ㄨㄚ
  喔:ㄛ 哦:ㄛˊ 欸:ㄟˋ 唉:ㄞ 咦:ㄧˊ 喂:ㄨㄟˋ 囉:ㄌㄨㄛ 倆:ㄌㄧㄚˇ 𩵚:ㄊㄨˇ
  魠:ㄊㄨㄛ 台:ㄊㄞˊ 臺:ㄊㄞˊ 亞:ㄧㄚˇ 期:ㄑㄧˊ 質:ㄓˊ 識:ㄕˋ 法:ㄈㄚˇ 佛:ㄈㄛˊ
  車:ㄔㄜ 石:ㄕˊ 弄:ㄋㄨㄥˋ 殼:ㄎㄜˊ 卡:ㄎㄚˇ 夾:ㄐㄧㄚˊ 划:ㄏㄨㄚˊ 劃:ㄏㄨㄚˋ
  供:ㄍㄨㄥ 冠:ㄍㄨㄢˋ 禁:ㄐㄧㄣˋ 盡:ㄐㄧㄣˋ 儘:ㄐㄧㄣˇ 擰:ㄋㄧㄥˊ 暈:ㄩㄣ 挨:ㄞ
  哄:ㄏㄨㄥˇ 晃:ㄏㄨㄤˋ 嚼:ㄐㄧㄠˊ 勒:ㄌㄜˋ 淋:ㄌㄧㄣˊ 抹:ㄇㄛˇ 刨:ㄆㄠˊ 撇:ㄆㄧㄝ
  翹:ㄑㄧㄠˋ 舍:ㄕㄜˋ 模:ㄇㄛˊ 任:ㄖㄣˋ 鮮:ㄒㄧㄢ 沈:ㄕㄣˇ 葉:ㄧㄝˋ 仇:ㄔㄡˊ 單:ㄉㄢ
  查:ㄔㄚˊ 區:ㄑㄩ 解:ㄐㄧㄝˇ 華:ㄏㄨㄚˊ 賈:ㄐㄧㄚˇ 柏:ㄅㄛˊ 仔:ㄗㄞˇ 遛:ㄌㄧㄡˋ
  拚:ㄆㄢˋ 誒:ㄟˋ 待:ㄉㄞ 炸:ㄓㄚˊ 咽:ㄧㄢˋ 嗯:ㄣ˙ 哩:ㄌㄧˇ 唄:ㄅㄟ˙ 雋:ㄐㄩㄣˋ
  扒:ㄅㄚ 葛:ㄍㄜˇ 檻:ㄎㄢˇ 勁:ㄐㄧㄥˋ
`);

/** A mainland or dated reading, then the Taiwan reading that replaces it in every word. */
export const READING_REPLACEMENTS = parseTable(`
  模:ㄇㄨˊ,ㄇㄛˊ 怎:ㄗㄜˇ,ㄗㄣˇ 玩:ㄨㄢˋ,ㄨㄢˊ 血:ㄒㄩㄝˋ,ㄒㄧㄝˇ 熟:ㄕㄨˊ,ㄕㄡˊ
  誰:ㄕㄨㄟˊ,ㄕㄟˊ 液:ㄧˋ,ㄧㄝˋ 薄:ㄅㄠˊ,ㄅㄛˊ 剝:ㄅㄠ,ㄅㄛ 癌:ㄧㄢˊ,ㄞˊ
  括:ㄍㄨㄚ,ㄎㄨㄛˋ 姊:ㄗˇ,ㄐㄧㄝˇ 企:ㄑㄧˇ,ㄑㄧˋ 場:ㄔㄤˊ,ㄔㄤˇ 骨:ㄍㄨ,ㄍㄨˇ
  指:ㄓ,ㄓˇ 指:ㄓˊ,ㄓˇ 作:ㄗㄨㄛ,ㄗㄨㄛˋ 作:ㄗㄨㄛˊ,ㄗㄨㄛˋ 片:ㄆㄧㄢ,ㄆㄧㄢˋ
  色:ㄕㄞˇ,ㄙㄜˋ 往:ㄨㄤˋ,ㄨㄤˇ 過:ㄍㄨㄛ,ㄍㄨㄛˋ 法:ㄈㄚˋ,ㄈㄚˇ 法:ㄈㄚˊ,ㄈㄚˇ
  法:ㄈㄚ,ㄈㄚˇ 播:ㄅㄛ,ㄅㄛˋ 蹟:ㄐㄧˋ,ㄐㄧ 迹:ㄐㄧˋ,ㄐㄧ 攜:ㄒㄧㄝˊ,ㄒㄧ
  攜:ㄒㄧˊ,ㄒㄧ 研:ㄧㄢˋ,ㄧㄢˊ 壑:ㄏㄜˋ,ㄏㄨㄛˋ 淆:ㄒㄧㄠˊ,ㄧㄠˊ 餚:ㄒㄧㄠˊ,ㄧㄠˊ
  脊:ㄐㄧˊ,ㄐㄧˇ 帆:ㄈㄢ,ㄈㄢˊ 擁:ㄩㄥ,ㄩㄥˇ 菌:ㄐㄩㄣ,ㄐㄩㄣˋ 唯:ㄨㄟˇ,ㄨㄟˊ
  酵:ㄐㄧㄠˋ,ㄒㄧㄠˋ 蔔:ㄅㄛ˙,ㄅㄛˊ 虹:ㄐㄧㄤˋ,ㄏㄨㄥˊ 波:ㄆㄛ,ㄅㄛ 誼:ㄧˋ,ㄧˊ
  尾:ㄧˇ,ㄨㄟˇ 暖:ㄋㄢˇ,ㄋㄨㄢˇ 綠:ㄌㄨˋ,ㄌㄩˋ 摘:ㄓㄜˊ,ㄓㄞ 擇:ㄓㄞˊ,ㄗㄜˊ
  避:ㄅㄟˋ,ㄅㄧˋ 臂:ㄅㄟˋ,ㄅㄧˋ 披:ㄆㄟ,ㄆㄧ 雀:ㄑㄧㄠˇ,ㄑㄩㄝˋ 鑰:ㄩㄝˋ,ㄧㄠˋ
  穴:ㄒㄩㄝˊ,ㄒㄩㄝˋ 殖:ㄕ˙,ㄓˊ 框:ㄎㄨㄤˋ,ㄎㄨㄤ 矽:ㄒㄧ,ㄒㄧˋ 諷:ㄈㄥˇ,ㄈㄥˋ
  篇:ㄆㄧㄢˋ,ㄆㄧㄢ 纖:ㄑㄧㄢˋ,ㄒㄧㄢ 亞:ㄧㄚˋ,ㄧㄚˇ 夾:ㄐㄧㄚ,ㄐㄧㄚˊ 那:ㄋㄟˋ,ㄋㄚˋ
  哪:ㄋㄟˇ,ㄋㄚˇ 這:ㄓㄟˋ,ㄓㄜˋ 什:ㄕㄜˊ,ㄕㄣˊ 麼:ㄇㄛ˙,ㄇㄜ˙ 慮:ㄌㄩˊ,ㄌㄩˋ
  擴:ㄎㄨㄤˋ,ㄎㄨㄛˋ 胳:ㄍㄚ,ㄍㄜ 胳:ㄍㄜˊ,ㄍㄜ 銬:ㄎㄠˇ,ㄎㄠˋ 鯽:ㄐㄧˊ,ㄐㄧˋ
  偕:ㄐㄧㄝ,ㄒㄧㄝˊ 諧:ㄐㄧㄝ,ㄒㄧㄝˊ 馴:ㄒㄩㄣˋ,ㄒㄩㄣˊ 檳:ㄅㄧㄥ,ㄅㄧㄣ 椰:ㄧㄝ,ㄧㄝˊ
  曝:ㄅㄠˋ,ㄆㄨˋ 滑:ㄍㄨˇ,ㄏㄨㄚˊ 撲:ㄆㄨˊ,ㄆㄨ 究:ㄐㄧㄡ,ㄐㄧㄡˋ 肪:ㄈㄤ,ㄈㄤˊ
  妨:ㄈㄤ,ㄈㄤˊ 鬚:ㄒㄩˊ,ㄒㄩ 俱:ㄐㄩ,ㄐㄩˋ 裸:ㄍㄨㄢˋ,ㄌㄨㄛˇ 悄:ㄑㄧㄠ,ㄑㄧㄠˇ
  綴:ㄔㄨㄛˋ,ㄓㄨㄟˋ 拯:ㄔㄥˊ,ㄓㄥˇ 膜:ㄇㄛˋ,ㄇㄛˊ 偷:ㄊㄡˊ,ㄊㄡ 息:ㄒㄧ,ㄒㄧˊ
  媳:ㄒㄧ,ㄒㄧˊ 蟋:ㄒㄧˊ,ㄒㄧ 績:ㄐㄧˋ,ㄐㄧ 夕:ㄒㄧ,ㄒㄧˋ 蝕:ㄕˋ,ㄕˊ 釐:ㄒㄧ,ㄌㄧˊ
  淋:ㄌㄧㄣˋ,ㄌㄧㄣˊ 鈕:ㄔㄡˇ,ㄋㄧㄡˇ 騎:ㄐㄧˋ,ㄑㄧˊ 文:ㄨㄣˋ,ㄨㄣˊ 聞:ㄨㄣˋ,ㄨㄣˊ
  聽:ㄊㄧㄥˋ,ㄊㄧㄥ 雨:ㄩˋ,ㄩˇ 衣:ㄧˋ,ㄧ 語:ㄩˋ,ㄩˇ 三:ㄙㄢˋ,ㄙㄢ 遠:ㄩㄢˋ,ㄩㄢˇ
  治:ㄔˊ,ㄓˋ 思:ㄙˋ,ㄙ 風:ㄈㄥˋ,ㄈㄥ 多:ㄉㄨㄛˊ,ㄉㄨㄛ 他:ㄊㄨㄛ,ㄊㄚ 白:ㄅㄛˊ,ㄅㄞˊ
  百:ㄅㄛˊ,ㄅㄞˇ 六:ㄌㄨˋ,ㄌㄧㄡˋ 肉:ㄖㄨˋ,ㄖㄡˋ 黑:ㄏㄜˋ,ㄏㄟ 北:ㄅㄛˋ,ㄅㄟˇ
  宅:ㄓㄜˋ,ㄓㄞˊ 窄:ㄗㄜˊ,ㄓㄞˇ 賊:ㄗㄜˊ,ㄗㄟˊ 麥:ㄇㄛˋ,ㄇㄞˋ 藥:ㄩㄝˋ,ㄧㄠˋ
  學:ㄒㄧㄠˊ,ㄒㄩㄝˊ 虐:ㄧㄠˋ,ㄋㄩㄝˋ 瘧:ㄧㄠˋ,ㄋㄩㄝˋ 躍:ㄧㄠˋ,ㄩㄝˋ 耀:ㄩㄝˋ,ㄧㄠˋ
  七:ㄑㄧˊ,ㄑㄧ 八:ㄅㄚˊ,ㄅㄚ 轍:ㄓㄜˊ,ㄔㄜˋ 蟄:ㄓㄜˊ,ㄓˊ 禧:ㄒㄧˇ,ㄒㄧ
  穹:ㄑㄩㄥˊ,ㄑㄩㄥ 圳:ㄓㄣˋ,ㄗㄨㄣˋ 幢:ㄓㄨㄤˋ,ㄔㄨㄤˊ 當:ㄉㄤ˙,ㄉㄤˋ 虎:ㄏㄨ˙,ㄏㄨ
  分:ㄈㄣ˙,ㄈㄣˋ 臂:ㄅㄟ˙,ㄅㄧˋ 誰:ㄙㄟˊ,ㄕㄟˊ 地:ㄉㄧ˙,ㄉㄧˋ 抹:ㄇㄚ,ㄇㄛˇ
  褪:ㄊㄨㄣˋ,ㄊㄨㄟˋ 懵:ㄇㄥˇ,ㄇㄥˊ
`);

/** Characters whose "Taiwan pr." note in CC-CEDICT is dated, or holds in a few words only. */
export const IGNORED_TAIWAN_NOTES: ReadonlySet<string> = new Set(
  '炸法括南姊體曝累潰應澎喔咋呱榜磅腋載',
);

export interface SenseReplacement {
  readonly character: string;
  readonly mainlandReading: string;
  readonly taiwanReading: string;
  /** The replacement applies to the words whose English definitions contain one of these. */
  readonly keywords: readonly string[];
  readonly example: string;
}

/** Characters that Taiwan reads otherwise in one sense only. */
export const SENSE_REPLACEMENTS: readonly SenseReplacement[] = [
  {
    character: '供',
    mainlandReading: 'ㄍㄨㄥˋ',
    taiwanReading: 'ㄍㄨㄥ',
    keywords: ['confess', 'testimony', 'statement', 'deposition', 'collude'],
    example: '逼供',
  },
  {
    character: '縱',
    mainlandReading: 'ㄗㄨㄥˋ',
    taiwanReading: 'ㄗㄨㄥ',
    keywords: ['vertical', 'longitud', 'north', 'column', 'length', 'depth'],
    example: '縱向',
  },
  {
    character: '累',
    mainlandReading: 'ㄌㄟˇ',
    taiwanReading: 'ㄌㄟˋ',
    keywords: ['involve', 'implicate', 'burden'],
    example: '牽累',
  },
  {
    character: '從',
    mainlandReading: 'ㄘㄨㄥˊ',
    taiwanReading: 'ㄗㄨㄥˋ',
    keywords: ['attendant', 'accomplice', 'entourage', 'retinue'],
    example: '侍從',
  },
  {
    character: '署',
    mainlandReading: 'ㄕㄨˇ',
    taiwanReading: 'ㄕㄨˋ',
    keywords: ['to sign', 'cosign', 'countersign'],
    example: '署名',
  },
];
