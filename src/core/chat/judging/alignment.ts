import { type Token, tokenizeText } from './tokenize';

// Words that change only the tone of a reply, so any wording may gain them.
const COURTESIES = ['謝謝', '謝謝你', '不好意思', '對不起', '抱歉', '哈哈', '哈哈哈', 'momo'];
// prettier-ignore
const OPENERS = [
  ...COURTESIES, '好', '好的', '好啊', '好喔', '好呀', '好吧', '好啦', 'ok',
  '對', '是的', '當然', '沒問題', '沒關係', '了解', '太好了', '那', '那麼',
  '你好', '嗨', '哈囉', '早', '早安', '老闆', '請問', '嗯', '喔', '哦', '啊', '哇', '欸',
];
const CLOSERS = [...COURTESIES, '感謝', '麻煩了', '麻煩你了', '哈', 'xd', 'qq'];
const FINAL_PARTICLES = Array.from('啊阿呀喔哦噢啦囉耶欸ㄟ唷喲呦嘛吧呢');

/** A reply may omit these from the end of a clause. It needs 嗎 and 呢, which form questions. */
const OMISSIBLE_PARTICLES = Array.from('啊喔啦耶');
/** 啦 and 囉 are contractions of a final 了 with 啊 and 喔. */
const FINAL_LE_FORMS = ['了', '啦', '囉'];
const CLAUSE_END = /^([，。？！]|$)/;

/** One position in a wording. */
interface Slot {
  /** The canonical texts that fill the slot. The empty string makes it optional. */
  readonly forms: readonly string[];
  /** Absent if the slot is for an added word. */
  readonly token?: Token;
}

export interface Substitution {
  readonly typed: Token;
  readonly expected: Token;
}

function listClauseFinalForms(form: string): readonly string[] {
  if (form === '了') return FINAL_LE_FORMS;
  return OMISSIBLE_PARTICLES.includes(form) ? [form, ''] : [form];
}

function createSlots(wording: string): Slot[] {
  const opener = { forms: ['', ...OPENERS] };
  const closer = { forms: ['', ...CLOSERS] };
  const particle = { forms: ['', ...FINAL_PARTICLES] };
  const body = tokenizeText(wording).flatMap((token) =>
    CLAUSE_END.test(wording.slice(token.offset + token.character.length))
      ? [{ token, forms: listClauseFinalForms(token.canonicalForm) }, particle]
      : [{ token, forms: [token.canonicalForm] }],
  );
  return [opener, opener, ...body, closer, particle];
}

function hasFormAt(tokens: readonly Token[], startIndex: number, form: string): boolean {
  return Array.from(form).every(
    (character, index) => tokens[startIndex + index]?.canonicalForm === character,
  );
}

/**
 * Returns each way to turn `tokens` into `wording` with substitutions that `isAllowed` permits. An
 * alignment is the list of its substitutions, so an empty one is an exact match.
 */
export function listAlignments(
  tokens: readonly Token[],
  wording: string,
  isAllowed: (substitution: Substitution) => boolean,
): Substitution[][] {
  const slots = createSlots(wording);

  function alignFrom(slotIndex: number, tokenIndex: number): Substitution[][] {
    const slot = slots[slotIndex];
    const typed = tokens[tokenIndex];
    if (!slot) return typed ? [] : [[]];

    const alignments = slot.forms
      .filter((form) => hasFormAt(tokens, tokenIndex, form))
      .flatMap((form) => alignFrom(slotIndex + 1, tokenIndex + form.length));
    if (!typed || !slot.token || slot.forms.includes(typed.canonicalForm)) return alignments;

    const substitution = { typed, expected: slot.token };
    if (!isAllowed(substitution)) return alignments;
    const remainders = alignFrom(slotIndex + 1, tokenIndex + 1);
    return [...alignments, ...remainders.map((remainder) => [substitution, ...remainder])];
  }

  return alignFrom(0, 0);
}
