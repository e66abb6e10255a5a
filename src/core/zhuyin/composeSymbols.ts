import { FINALS, INITIALS, MEDIALS, type ZhuyinSymbol } from './keys';

const SYMBOL_CLASSES: readonly (readonly ZhuyinSymbol[])[] = [INITIALS, MEDIALS, FINALS];

/** As in an input method, `symbol` takes its position in the syllable and replaces what was there. */
export function composeSymbols(
  symbols: readonly ZhuyinSymbol[],
  symbol: ZhuyinSymbol,
): ZhuyinSymbol[] {
  return SYMBOL_CLASSES.flatMap(
    (symbolClass) => [symbol, ...symbols].find((entry) => symbolClass.includes(entry)) ?? [],
  );
}
