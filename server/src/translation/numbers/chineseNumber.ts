const DIGITS = '零一二三四五六七八九';

/** Largest first. */
const UNITS = [
  ['億', 100_000_000],
  ['萬', 10_000],
  ['千', 1000],
  ['百', 100],
  ['十', 10],
] as const;

function formatWithUnits(value: number): string {
  const unit = UNITS.find(([, unitValue]) => value >= unitValue);
  if (!unit) return DIGITS.charAt(value);

  const [unitName, unitValue] = unit;
  const prefix = formatWithUnits(Math.floor(value / unitValue)) + unitName;
  const remainder = value % unitValue;
  if (remainder === 0) return prefix;
  const hasZeroDigit = remainder < unitValue / 10;
  return prefix + (hasZeroDigit ? '零' : '') + formatWithUnits(remainder);
}

/** Formats a non-negative integer below 10¹² as it is spoken: 十五, 兩百, 一千零二十. */
export function formatChineseNumber(value: number): string {
  return formatWithUnits(value)
    .replace(/^一十/, '十')
    .replace(/二(?=[百千])|^二(?=[萬億])/g, '兩');
}
