import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseCompletion } from '../src/translation/model/parseCompletion';

function parseReply(content) {
  return parseCompletion({ choices: [{ message: { content }, finish_reason: 'stop' }] });
}

const ACCEPTED_REPLIES = {
  'a separator in a name': ['約翰・史密斯', '約翰．史密斯', '約翰·史密斯'],
  'a full-width letter': ['請給我Ａ餐'],
  'an apology': ['抱歉，我不能來。', '對不起，我無法參加。', '抱歉，我沒辦法幫你。'],
  'a sentence about language': [
    '這句話的意思是什麼？',
    '你可以幫我翻譯嗎？',
    '我不能去，翻譯生病了。',
  ],
  'reported speech': ['他說：「你好」。'],
  'Chinese in parentheses': ['我要咖啡（不加糖）'],
};

const REJECTED_REPLIES = {
  'a refusal': [
    '抱歉，我無法翻譯這段文字。',
    '抱歉，我无法提供翻译。',
    '很抱歉，我不能協助處理這個請求。',
    '作為一個AI，我沒有意見。',
  ],
  'an explanation': [
    '這句話的意思是：你好',
    '這句話的意思是「你好」。',
    '翻譯如下：你好',
    '中文：你好',
  ],
  romanization: ['你好（ni hao）', '你好（Ni3 hao3）', '貓（mao）'],
  'full-width English': ['你好嗎 ｈｏｗ ａｒｅ ｙｏｕ'],
  'the untranslatable token': ['UNTRANSLATABLE', '抱歉，UNTRANSLATABLE'],
};

for (const [name, replies] of Object.entries(ACCEPTED_REPLIES)) {
  test(`accepts ${name}`, () => {
    for (const reply of replies) assert.equal(parseReply(reply), reply);
  });
}

for (const [name, replies] of Object.entries(REJECTED_REPLIES)) {
  test(`rejects ${name}`, () => {
    for (const reply of replies) assert.equal(parseReply(reply), null);
  });
}
