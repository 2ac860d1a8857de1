import { readNumber, tidy, type DecimalMark, type Reading } from './typedNumber';

const M2_IN = { ha: 10_000, hectare: 10_000, hectares: 10_000, are: 100, ares: 100, m2: 1, 'm²': 1 };
const METRES_IN = { cm: 0.01, m: 1 };

function withUnit(typed: string, sizes: Record<string, number>): { digits: string; size?: number } {
  const text = typed.trim().toLowerCase();
  const unit = Object.keys(sizes).find((name) => text.endsWith(name) && text !== name);
  return unit ? { digits: text.slice(0, -unit.length), size: sizes[unit] } : { digits: text };
}

function scaled(digits: string, size: number, mark: DecimalMark): Reading {
  const reading = readNumber(digits, mark);
  return 'value' in reading && reading.value !== null ? { value: tidy(reading.value * size) } : reading;
}

/** Reads an area into m²: `15`, `15 m²`, `2.5 ha`, `1.2 x 2.4`, `75 cm × 30 m`. Blank is `null`. */
export function readArea(typed: string, mark: DecimalMark): Reading {
  const [width, length, ...others] = typed.split(/[x×*]/i).map((side) => withUnit(side, METRES_IN));
  if (!width || !length) {
    const { digits, size = 1 } = withUnit(typed, M2_IN);
    return scaled(digits, size, mark);
  }
  if (others.length > 0 || !width.digits || !length.digits) return { problem: 'notANumber' };
  // In "120 x 240 cm" the unit is that of both sides.
  const across = scaled(width.digits, width.size ?? length.size ?? 1, mark);
  return 'value' in across ? scaled(length.digits, (across.value ?? 0) * (length.size ?? 1), mark) : across;
}
