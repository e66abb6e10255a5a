/** One scripted message, from Momo or from the learner. */
export interface ChatLine {
  /** The key of the line's meaning in every language, so it must never change. */
  readonly id: string;
  readonly hanzi: string;
  /** One syllable for each Han character. */
  readonly zhuyin: readonly string[];
}

export interface ChatTurn {
  readonly message: ChatLine;
  /** Text that is already in the field, for the learner to edit into `reply`. */
  readonly draft?: string;
  readonly reply: ChatLine;
  /** Other accepted wordings of `reply`, as patterns for `expandPattern`. */
  readonly alternatives: readonly string[];
}

export interface Chat {
  readonly turns: readonly ChatTurn[];
  readonly closingMessage: ChatLine;
}

/** `zhuyin` holds the syllables separated by spaces. */
export function defineLine(id: string, hanzi: string, zhuyin: string): ChatLine {
  return { id, hanzi, zhuyin: zhuyin.split(' ') };
}

export function listChatLines({ turns, closingMessage }: Chat): ChatLine[] {
  return [...turns.flatMap(({ message, reply }) => [message, reply]), closingMessage];
}
