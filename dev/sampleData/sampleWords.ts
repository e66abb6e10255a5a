import { WORD_ROUNDS } from '../../src/core/course/words';
import { ENGLISH_MEANINGS } from '../../src/core/meanings/en/meanings';
import type { ItemContent } from '../../src/core/words/customItem';
import type { Stores } from '../../src/storage/stores';

type SampleWord = readonly [hanzi: string, zhuyin: string, meaning: string];

const SAMPLE_FOLDERS: Readonly<Record<string, readonly SampleWord[]>> = {
  'Lesson 4': [
    ['圖書館', 'ㄊㄨˊ ㄕㄨ ㄍㄨㄢˇ', 'library'],
    ['教室', 'ㄐㄧㄠˋ ㄕˋ', 'classroom'],
    ['宿舍', 'ㄙㄨˋ ㄕㄜˋ', 'dormitory'],
    ['考試', 'ㄎㄠˇ ㄕˋ', 'exam'],
    ['功課', 'ㄍㄨㄥ ㄎㄜˋ', 'homework'],
    ['還書', 'ㄏㄨㄢˊ ㄕㄨ', 'to return a book'],
    ['請假', 'ㄑㄧㄥˇ ㄐㄧㄚˋ', 'to ask for leave'],
    ['音樂', 'ㄧㄣ ㄩㄝˋ', 'music'],
    ['運動', 'ㄩㄣˋ ㄉㄨㄥˋ', 'sport'],
    ['游泳', 'ㄧㄡˊ ㄩㄥˇ', 'to swim'],
    ['籃球', 'ㄌㄢˊ ㄑㄧㄡˊ', 'basketball'],
    ['電影', 'ㄉㄧㄢˋ ㄧㄥˇ', 'film'],
    ['旅行', 'ㄌㄩˇ ㄒㄧㄥˊ', 'to travel'],
    ['睡覺', 'ㄕㄨㄟˋ ㄐㄧㄠˋ', 'to sleep'],
    ['獎學金', 'ㄐㄧㄤˇ ㄒㄩㄝˊ ㄐㄧㄣ', 'scholarship'],
    ['我得走了。', 'ㄨㄛˇ ㄉㄟˇ ㄗㄡˇ ㄌㄜ˙', 'I have to go.'],
  ],
  'Night market': [
    ['鳳梨', 'ㄈㄥˋ ㄌㄧˊ', 'pineapple'],
    ['芒果冰', 'ㄇㄤˊ ㄍㄨㄛˇ ㄅㄧㄥ', 'mango shaved ice'],
    ['地瓜球', 'ㄉㄧˋ ㄍㄨㄚ ㄑㄧㄡˊ', 'sweet potato balls'],
    ['鹽酥雞', 'ㄧㄢˊ ㄙㄨ ㄐㄧ', 'popcorn chicken'],
    ['胡椒餅', 'ㄏㄨˊ ㄐㄧㄠ ㄅㄧㄥˇ', 'pepper bun'],
    ['蔥油餅', 'ㄘㄨㄥ ㄧㄡˊ ㄅㄧㄥˇ', 'spring onion pancake'],
    ['豆花', 'ㄉㄡˋ ㄏㄨㄚ', 'tofu pudding'],
    ['香腸', 'ㄒㄧㄤ ㄔㄤˊ', 'sausage'],
    ['芭樂', 'ㄅㄚ ㄌㄜˋ', 'guava'],
    ['木瓜牛奶', 'ㄇㄨˋ ㄍㄨㄚ ㄋㄧㄡˊ ㄋㄞˇ', 'papaya milk'],
    ['排隊', 'ㄆㄞˊ ㄉㄨㄟˋ', 'to queue'],
    ['零錢', 'ㄌㄧㄥˊ ㄑㄧㄢˊ', 'small change'],
    ['台北101', 'ㄊㄞˊ ㄅㄟˇ', 'Taipei 101'],
    ['不要香菜，謝謝。', 'ㄅㄨˋ ㄧㄠˋ ㄒㄧㄤ ㄘㄞˋ ㄒㄧㄝˋ ㄒㄧㄝ˙', 'No coriander, thanks.'],
  ],
};

export async function seedSampleWords({ words }: Stores): Promise<void> {
  for (const [name, sampleWords] of Object.entries(SAMPLE_FOLDERS)) {
    const contents = sampleWords.map(([hanzi, zhuyin, meaning]) => ({
      hanzi,
      zhuyin: zhuyin.split(' '),
      meaning,
    }));
    await words.addItems(contents, await words.createFolder(name), 'file');
  }
}

const COURSE_WORDS = WORD_ROUNDS.flatMap(({ items }) => items).map((item) => ({
  ...item,
  meaning: ENGLISH_MEANINGS[item.id] ?? '',
}));

function joinItems(items: readonly ItemContent[]): ItemContent {
  return {
    hanzi: items.map(({ hanzi }) => hanzi).join(''),
    zhuyin: items.flatMap(({ zhuyin }) => zhuyin),
    meaning: items
      .slice(0, 2)
      .map(({ meaning }) => meaning)
      .join(', '),
  };
}

/** Returns up to 10,000 distinct items, each a pair of course words. */
export function generateItems(itemCount: number): ItemContent[] {
  const pairs = COURSE_WORDS.flatMap((first) => COURSE_WORDS.map((second) => [first, second]));
  return pairs.slice(0, itemCount).map(joinItems);
}

/** An item of 60 characters, the longest allowed. */
export const LONGEST_ITEM = joinItems(
  COURSE_WORDS.filter(({ hanzi }) => hanzi.length === 2).slice(0, 30),
);
