import { containsHan, startsWithHan } from '../../zhuyin/han';

const DATE = /\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4}/.source;
const TIME = /(?:[上下]午 ?)?\d{1,2}:\d\d(?::\d\d)?(?: ?[AP]M)?/.source;
/** The sender's name ends at a tab, or else at a colon, or else at a space. */
const SENDER = /([^\t]{1,30}\t|[^:]{1,30}: |\S{1,30} )/.source;

/** Matches "下午08:01 小美 ", "3/4/24, 20:01 - Tom: " and "[3/4/24, 8:01:22 PM] Tom: ". */
export const CHAT_PREFIX = new RegExp(`^\\[?(?:${DATE},? )?${TIME}\\]?(?: -)?[ \\t]${SENDER}`, 'i');
export const DIALOGUE_PREFIX =
  /^(\p{Script=Han} ?\p{Script=Han}{0,4}[A-Z]?|\p{Lu}[\p{L}. ]{0,15}) ?[:：] ?/u;

export const SUBTITLE_TIMING = /^[\d:.,]+ --> \d/;
/** A subtitle's timing, or a date with an optional weekday. */
export const TIMESTAMP_LINE = new RegExp(
  `${SUBTITLE_TIMING.source}|^${DATE}[ ,(（]*(?:星期|週|周)?[一二三四五六日天]?[)）]?$`,
);
export const ATTACHMENT_PLACEHOLDER = /^(?:\[[^[\]]*\]|<[^<>]*>|貼圖|圖片|照片|影片)$/;

function hasSpeakers(lines: readonly string[], prefix: RegExp): boolean {
  const turns = lines.filter((line) => prefix.test(line) && containsHan(line.replace(prefix, '')));
  if (turns.length < Math.max(2, lines.length / 2)) return false;
  // Unlike the words of a glossary or a timetable, speakers recur, ask or exclaim.
  const speakerCount = new Set(turns.map((line) => prefix.exec(line)?.[1])).size;
  const hasQuestion = turns.some(
    (line) => /[？?！!]/.test(line) && (prefix === CHAT_PREFIX || startsWithHan(line)),
  );
  return speakerCount <= 0.75 * turns.length || hasQuestion;
}

/** Returns the pattern of the speakers' names if `chineseLines` are a chat or a dialogue. */
export function findSpeakerPrefix(chineseLines: readonly string[]): RegExp | undefined {
  return [CHAT_PREFIX, DIALOGUE_PREFIX].find((prefix) => hasSpeakers(chineseLines, prefix));
}
