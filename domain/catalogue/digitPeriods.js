// Some registrars write a digit for each period: `34`, or `一12 三567`.

const ONLY_PERIODS = /^(?:\d{1,9}|(?:(?:星期|周)?[一二三四五六日] ?\d{1,9}[ ,;，；、]?){1,14})$/;

const isRun = (digits) => digits.length > 1 && '123456789'.includes(digits);

/** True of a cell that can be read in no other way. `12` alone could be the twelfth period. */
export const provesDigitPeriods = (cell = '') =>
  ONLY_PERIODS.test(cell) && cell.match(/\d+/g).some((digits) => digits !== '12' && isRun(digits));

export const digitsAsRanges = (cell) =>
  ONLY_PERIODS.test(cell)
    ? cell.replace(/\d+/g, (digits) => (isRun(digits) ? `${digits[0]}-${digits.at(-1)}` : digits))
    : cell;
