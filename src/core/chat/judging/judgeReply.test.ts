import fc from 'fast-check';

import { loadDictionaryFromDisk } from '../../../../tools/dictionary/loadDictionaryFromDisk';
import { extractHanCharacters } from '../../zhuyin/han';
import { removeTone } from '../../zhuyin/syllable';
import { listChatLines } from '../chat';
import { CHATS } from '../chats';
import { judgeReply } from './judgeReply';
import { listWordings } from './wordings';

const dictionary = loadDictionaryFromDisk();
const turns = Object.values(CHATS).flatMap((chat) => chat.turns);

function judgeAgainst(scriptedReply, text) {
  const turn = turns.find(({ reply }) => reply.hanzi === scriptedReply);
  return judgeReply(text, turn, dictionary);
}

describe('an accepted reply', () => {
  test.each([
    ['臺 for 台', '我很喜歡台灣', '我很喜歡臺灣'],
    ['妳 for 你', '我看到你了', '我看到妳了'],
    ['an added particle', '我還在捷運上', '我還在捷運上啦'],
    ['another particle', '好啊，下次見', '好喔下次見'],
    ['an omitted particle', '好啊！', '好'],
    ['囉 for a final 了', '我在門口了', '我在門口囉'],
    ['no punctuation', '對不起，再等我一下', '對不起再等我一下'],
    ['half-width punctuation', '雞排，你呢？', '雞排, 你呢??'],
    ['digits', '大概十分鐘', '大概 10 分鐘'],
    ['full-width digits', '大概十分鐘', '大概１０分鐘'],
    ['a clock time', '明天晚上七點', '明天晚上7:00'],
    ['upper-case letters', '都可以', '都OK'],
    ['emoji', '祝你生日快樂！', '生日快樂🎂👨‍👩‍👧❤️'],
    ['a courtesy on either side', '我想掛號', '您好，我想掛號，謝謝您'],
    ['an opening word of agreement', '好啊，我還沒去過', '當然，我還沒去過'],
    ['another wording', '我坐公車', '那我搭公車去'],
  ])('may have %s', (_, scriptedReply, text) => {
    expect(judgeAgainst(scriptedReply, text).verdict).toBe('accepted');
  });

  test('may be any wording, with any particle and any decoration', () => {
    const ending = fc.constantFrom('', '喔', '啦', '耶');
    const decoration = fc.constantFrom('', ' ', '。', '～', '!!', '😀');
    fc.assert(
      fc.property(
        fc.constantFrom(...turns),
        fc.nat(),
        ending,
        decoration,
        (turn, index, particle, mark) => {
          const wordings = listWordings(turn);
          const text = mark + wordings[index % wordings.length] + particle + mark;
          expect(judgeReply(text, turn, dictionary).verdict).toBe('accepted');
        },
      ),
    );
  });
});

describe('a wrong pick', () => {
  test.each([
    ['我還在捷運上', '我還再捷運上', '再', '在', 'sameSound'],
    ['對不起，再等我一下', '抱歉，在等我一下喔', '在', '再', 'sameSound'],
    ['雨下得很大', '雨下的很大', '的', '得', 'sameSound'],
    ['我坐公車', '我做公車', '做', '坐', 'sameSound'],
    ['我要去機場', '我要去雞場', '雞', '機', 'sameSound'],
    ['那我買兩斤', '那我賣2斤', '賣', '買', 'otherTone'],
    ['在哪裡？', '在那裡', '那', '哪', 'sameSound'],
    ['冷氣壞了', '冷气壞了', '气', '氣', 'simplified'],
  ])('is found for %s in %s', (scriptedReply, text, typed, expected, cause) => {
    expect(judgeAgainst(scriptedReply, text)).toMatchObject({
      verdict: 'wrongPicks',
      wrongPicks: [{ typed: { character: typed }, expected: { character: expected }, cause }],
    });
  });

  test('has a UTF-16 offset that counts emoji and punctuation', () => {
    expect(judgeAgainst('我還在捷運上', '😅，我還再捷運上').wrongPicks[0].offset).toBe(5);
  });

  test('names the word that the expected character belongs to', () => {
    expect(judgeAgainst('我現在去買', '我現再去買').wrongPicks[0].expectedWord).toBe('現在');
  });

  test('of any homophone can be corrected by following the advice', () => {
    const readCharacters = ({ hanzi, zhuyin }) =>
      extractHanCharacters(hanzi).map((character, index) => [character, removeTone(zhuyin[index])]);
    const vocabulary = [
      ...new Map(Object.values(CHATS).flatMap(listChatLines).flatMap(readCharacters)),
    ];
    fc.assert(
      fc.property(fc.constantFrom(...turns), fc.nat(), fc.nat(), (turn, position, choice) => {
        const [original, spelling] = readCharacters(turn.reply)[
          position % turn.reply.zhuyin.length
        ];
        const homophones = vocabulary.filter(
          ([character, other]) => other === spelling && character !== original,
        );
        fc.pre(homophones.length > 0);
        const text = turn.reply.hanzi.replace(original, homophones[choice % homophones.length][0]);

        const corrected = Array.from(text);
        for (const { offset, expected } of judgeReply(text, turn, dictionary).wrongPicks) {
          corrected[offset] = expected.character;
        }
        expect(judgeReply(corrected.join(''), turn, dictionary).verdict).toBe('accepted');
      }),
    );
  });
});

describe('an unknown reply', () => {
  test.each([
    ['another answer', '我還在捷運上', '我還在公車上'],
    ['another number', '大概十分鐘', '大概5分鐘'],
    ['a negation', '我很喜歡台灣', '我不喜歡台灣'],
    ['a statement for a question', '可以刷卡嗎？', '可以刷卡'],
    ['a homophone in another sentence', '我還在捷運上', '我再五分鐘到'],
    ['unconverted Zhuyin', '謝謝', 'ㄒㄒ'],
    ['only an emoji', '謝謝', '🙏'],
    ['only a courtesy', '我想掛號', '謝謝'],
  ])('is the verdict for %s', (_, scriptedReply, text) => {
    expect(judgeAgainst(scriptedReply, text)).toEqual({ verdict: 'unknown', wrongPicks: [] });
  });

  test('is the verdict for arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(judgeAgainst('我還在捷運上', text).verdict).toBe('unknown');
      }),
    );
  });
});
