/** `zhuyin` holds the syllables separated by spaces. */
export function createItem(hanzi, zhuyin, meaning = '') {
  return { id: hanzi, hanzi, zhuyin: zhuyin.split(' '), meaning };
}

export const HELLO = createItem('你好', 'ㄋㄧˇ ㄏㄠˇ', 'hello');
export const GREEN_TEA = createItem('綠茶', 'ㄌㄩˋ ㄔㄚˊ', 'green tea');

/** Adds the folder "Lesson 1" with HELLO and GREEN_TEA. */
export async function seedLessonFolder({ words }) {
  await words.addItems([HELLO, GREEN_TEA], await words.createFolder('Lesson 1'), 'typed');
}
