/** UTF-16 offsets. A caret is a range whose `start` equals its `end`. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

export interface TextBuffer {
  readonly text: string;
  readonly selection: TextRange;
}

export function createCaret(offset: number): TextRange {
  return { start: offset, end: offset };
}

export function replaceSelection({ text, selection }: TextBuffer, replacement: string): TextBuffer {
  return {
    text: text.slice(0, selection.start) + replacement + text.slice(selection.end),
    selection: createCaret(selection.start + replacement.length),
  };
}

/** Returns the start of the selection, or of the character before a caret. */
export function getPreviousOffset({ text, selection: { start, end } }: TextBuffer): number {
  return start < end ? start : start - (Array.from(text.slice(0, start)).pop() ?? '').length;
}

/** Returns the end of the selection, or of the character after a caret. */
export function getNextOffset({ text, selection: { start, end } }: TextBuffer): number {
  const [nextCharacter = ''] = text.slice(end);
  return start < end ? end : end + nextCharacter.length;
}

/** Deletes the selection, or the character before a caret. */
export function deleteBackward(buffer: TextBuffer): TextBuffer {
  const selection = { start: getPreviousOffset(buffer), end: buffer.selection.end };
  return replaceSelection({ text: buffer.text, selection }, '');
}
