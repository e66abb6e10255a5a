import { splitScriptRuns } from './scriptRuns';

function formatRuns(text, language, isChinese = false) {
  return splitScriptRuns(text, language, isChinese)
    .map((run) => (run.script ? `[${run.script} ${run.text}]` : run.text))
    .join('');
}

test('Han characters are Chinese in a language other than Japanese', () => {
  expect(formatRuns('ㄒㄒ gives 謝謝.', 'en')).toBe('[zhuyin ㄒㄒ] gives [chinese 謝謝].');
});

describe('in Japanese', () => {
  test('Han characters are kanji', () => {
    expect(formatRuns('設定', 'ja')).toBe('[japanese 設定]');
  });

  test('a quotation is Chinese', () => {
    expect(formatRuns('“10分鐘”が出る', 'ja')).toBe('“10[chinese 分鐘]”[japanese が出る]');
  });

  test('a quotation with kana is Japanese', () => {
    expect(formatRuns('“食べ物”', 'ja')).toBe('“[japanese 食べ物]”');
  });

  test('text that is marked as Chinese needs no quotation marks', () => {
    expect(formatRuns('骨頭', 'ja', true)).toBe('[chinese 骨頭]');
  });

  test('Zhuyin has its own run', () => {
    expect(formatRuns('ㄣとㄥ', 'ja')).toBe('[zhuyin ㄣ][japanese と][zhuyin ㄥ]');
  });
});
