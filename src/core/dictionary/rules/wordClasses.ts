export const PRONOUNS = '我 你 妳 您 他 她 它 牠 咱 們 大家 誰 自己';
export const NUMERALS = '一 二 兩 三 四 五 六 七 八 九 十 百 千 幾 半 每 各';
export const DEMONSTRATIVES = '這 那 哪';
export const ASPECT_MARKERS = '了 著 過';
export const DEGREE_ADVERBS = '很 太 真 最 更 麼 非常 特別 好 越 挺 不 多 較 夠 樣';
export const COURTESY_TITLES = '先生 小姐 太太 女士';
export const OCCUPATION_TITLES = '老師 同學 醫師 醫生 教授 經理 老闆';
