import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseCompletion } from '../src/translation/model/parseCompletion';
import { createCompletion, formatReply } from './support/fakeModel';

const TRANSLATION = '車站在哪裡？';
const REPLY = formatReply(TRANSLATION);

/** The fields of `choices[0].message` that each provider documents. */
const SUCCESSFUL_MESSAGES = {
  OpenAI: { content: REPLY, refusal: null, annotations: [] },
  Mistral: { content: REPLY, tool_calls: null, prefix: false },
  'Mistral with reasoning': {
    content: [
      { type: 'thinking', thinking: [{ type: 'text', text: 'It asks the way.' }] },
      { type: 'text', text: REPLY },
    ],
  },
  'Ollama with reasoning': { content: `${REPLY}\n`, reasoning: 'It asks the way.' },
  'llama.cpp with reasoning': { content: REPLY, reasoning_content: 'It asks the way.' },
  'llama.cpp with unparsed reasoning': { content: `<think>\nIt asks the way.\n</think>\n${REPLY}` },
};

for (const [name, message] of Object.entries(SUCCESSFUL_MESSAGES)) {
  test(`reads the reply of ${name}`, () => {
    assert.equal(parseCompletion(createCompletion(message)), TRANSLATION);
  });
}

const ACCEPTED_TRANSLATIONS = [
  "我在McDonald's工作",
  '請問有Wi-Fi嗎？',
  '我喜歡The Lord of the Rings',
  '我在玩Pokémon',
  '我無法翻譯這句話',
  '這句話的意思是「你好」',
];

for (const translation of ACCEPTED_TRANSLATIONS) {
  test(`accepts ${translation}`, () => {
    const completion = createCompletion({ content: formatReply(translation) });
    assert.equal(parseCompletion(completion), translation);
  });
}

const REFUSAL = '很抱歉，我無法協助處理這個內容。';

const REJECTED_COMPLETIONS = {
  'a refusal in plain text': createCompletion({ content: REFUSAL }),
  'the status "refused"': createCompletion({ content: formatReply(REFUSAL, 'refused') }),
  "OpenAI's refusal field": createCompletion({ refusal: REFUSAL }),
  'filtered content': createCompletion({ content: null }, 'content_filter'),
  'truncated JSON': createCompletion({ content: REPLY.slice(0, -4) }, 'length'),
  'a reply without a status': createCompletion({ content: `{"translation":"${REFUSAL}"}` }),
  'an empty translation': createCompletion({ content: formatReply('') }),
  'an English translation': createCompletion({ content: formatReply('Where is the station?') }),
  'an echo of Japanese': createCompletion({ content: formatReply('駅はどこですか') }),
  'two lines': createCompletion({ content: formatReply('你好\n您好') }),
  '61 characters': createCompletion({ content: formatReply('貓'.repeat(61)) }),
  'no choices': { choices: [] },
};

for (const [name, completion] of Object.entries(REJECTED_COMPLETIONS)) {
  test(`rejects ${name}`, () => {
    assert.throws(() => parseCompletion(completion));
  });
}
