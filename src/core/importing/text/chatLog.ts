import { containsHan } from '../../zhuyin/han';

const DATE = /\d{1,4}[/.-]\d{1,2}[/.-]\d{1,4}/.source;
const TIME = /(?:[上下]午 ?)?\d{1,2}:\d\d(?::\d\d)?(?: ?[AP]M)?/.source;
/** Matches "下午08:01 ", "3/4/24, 20:01 - " and "[3/4/24, 8:01:22 PM] ". */
const TIMESTAMP = new RegExp(`^\\[?(?:${DATE},? )?${TIME}\\]?(?: -)?[ \\t]`, 'i');
/** A date with an optional weekday, which separates the messages of two days. */
const DATE_LINE = new RegExp(`^${DATE}.{0,5}$`);
/** The sender's name ends at a tab, or else at a colon, or else at a space. */
const SENDER = /^(?:[^\t]{1,30}\t|[^:]{1,30}: |\S{1,30} )/;
const ATTACHMENT_PLACEHOLDER = /^(?:\[[^[\]]*\]|貼圖|圖片|照片|影片)$/;

const MIN_MESSAGE_COUNT = 2;

/** Unlike the first words of a timetable, the names in a chat repeat and are followed by Chinese. */
function hasSenders(messages: readonly string[]): boolean {
  const senders = messages
    .filter((message) => containsHan(message.replace(SENDER, '')))
    .flatMap((message) => SENDER.exec(message)?.[0] ?? []);
  return (
    senders.length > messages.length / 2 &&
    new Set(senders).size <= Math.max(MIN_MESSAGE_COUNT, senders.length / 2)
  );
}

/** If most Chinese lines of `text` start with a time and a sender, returns only their messages. */
export function extractChatMessages(text: string): string {
  const lines = text.split('\n').filter((line) => !DATE_LINE.test(line));
  const chineseLines = lines.filter(containsHan);
  const messages = chineseLines
    .filter((line) => TIMESTAMP.test(line))
    .map((line) => line.replace(TIMESTAMP, ''));
  const hasTimestamps = messages.length >= Math.max(MIN_MESSAGE_COUNT, chineseLines.length / 2);
  if (!hasTimestamps || !hasSenders(messages)) return text;

  return lines
    .slice(lines.findIndex((line) => TIMESTAMP.test(line)))
    .map((line) => (TIMESTAMP.test(line) ? line.replace(TIMESTAMP, '').replace(SENDER, '') : line))
    .filter((message) => !ATTACHMENT_PLACEHOLDER.test(message))
    .join('\n');
}
