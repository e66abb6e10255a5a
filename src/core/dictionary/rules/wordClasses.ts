export const PRONOUNS = '我 你 妳 您 他 她 它 牠 咱 們 大家 誰 自己';
export const NUMBERS = [...'一二兩三四五六七八九十百千幾半每各0123456789０１２３４５６７８９'].join(
  ' ',
);
export const DEMONSTRATIVES = '這 那 哪';
export const ASPECT_MARKERS = '了 著 過';
export const DEGREE_ADVERBS = '很 太 真 最 更 麼 非常 特別 好 越 挺 不 多 較 夠 樣 有點';
