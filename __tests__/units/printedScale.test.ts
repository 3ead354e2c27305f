import { parsePrintedScale } from '@/core/units/printedScale';

test.each([
  ...['1:100', ' 1 : 100 ', '1/100', '100', 'M 1:100', 'Scale: 1:100', 'Éch. 1/100', '１：１００'].map((text) => [
    text,
    100,
  ]),
  ...['1cm = 1m', '10 mm = 1 m', '0,5 cm = 50 cm'].map((text) => [text, 100]),
  ...[`1/4"=1'`, `¼” = 1’`, `1/4" = 1'-0"`, `SCALE: 1/4'' = 1' 0''`, '1/4 in = 1 ft', '1/4=1', `.25"=1'`].map(
    (text) => [text, 48],
  ),
  ...['1:1,000', '1:1.000', '1:1 000'].map((text) => [text, 1000]),
  [`3/16" = 1'`, 64],
  [`1 1/2" = 1'`, 8],
  [`1" = 20'`, 240],
  ['1:62,5', 62.5],
])('%s is the scale 1:%d', (text, ratio) => expect(parsePrintedScale(text)).toBe(ratio));

test.each(['', 'large', '1:0', '100:1', '1:', '1:99999', `1/0" = 1'`, `= 1'`, `1/4" =`, '1 = 1 m'])(
  '%j is not taken as a scale',
  (text) => expect(parsePrintedScale(text)).toBeNull(),
);
