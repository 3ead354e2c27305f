import { areaLabel, lengthFieldText, lengthLabel, planLength, roundLengthLabel, sizeLabel } from '@/core/units/format';
import { parseLength } from '@/core/units/parse';

import { hasShared, readSharedJson } from '../support/shared';

(hasShared ? test : test.skip)('shows every reference length', () => {
  for (const { mm, metricLabel, metricField, imperial } of readSharedJson('lengths.json').shown) {
    expect(lengthLabel(mm, 'metric')).toBe(metricLabel);
    expect(lengthFieldText(mm, 'metric')).toBe(metricField);
    expect(lengthLabel(mm, 'imperial')).toBe(imperial);
    expect(lengthFieldText(mm, 'imperial')).toBe(imperial);
  }
});

test('rounding carries into the larger unit', () => {
  expect(lengthLabel(999.6, 'metric')).toBe('1.00 m');
  expect(lengthLabel(304, 'imperial')).toBe(`1' 0"`);
  expect(lengthLabel(1224, 'imperial')).toBe(`4' 0 1/4"`);
  expect(lengthLabel(13, 'imperial')).toBe('1/2"');
  expect(lengthLabel(-0.2, 'metric')).toBe('0.0 cm');
});

test('a thickness stays in the small unit', () => {
  expect(lengthFieldText(1000, 'metric', 'thickness')).toBe('100.0 cm');
  expect(lengthFieldText(356, 'imperial', 'thickness')).toBe('14"');
});

test('shows areas and footprints', () => {
  expect(areaLabel(12e6, 'metric')).toBe('12.00 m²');
  expect(areaLabel(1_005_000, 'metric')).toBe('1.01 m²');
  expect(areaLabel(12e6, 'imperial')).toBe('129.2 ft²');
  expect(sizeLabel(2100, 955, 'metric')).toBe('210 × 95.5 cm');
  expect(sizeLabel(2134, 914, 'imperial')).toBe('84" × 36"');
});

test('decimal feet read as they were typed, with thicknesses still in inches', () => {
  for (let hundredths = 1; hundredths < 6000; hundredths += 7) {
    const shown = lengthFieldText(parseLength(`${hundredths / 100}`, 'ft').mm, 'decimalFeet');
    expect([parseFloat(shown), parseLength(shown, 'm').mm]).toEqual([hundredths / 100, Math.round(hundredths * 3.048)]);
  }
  expect([12_253, 3658, 3734].map((mm) => planLength(mm, 'decimalFeet'))).toEqual(["40.2'", "12.0'", "12.25'"]);
  expect([lengthFieldText(114, 'decimalFeet', 'thickness'), roundLengthLabel(3048, 'decimalFeet')]).toEqual([
    '4 1/2"',
    "10'",
  ]);
  expect(areaLabel(12e6, 'decimalFeet')).toBe('129.2 ft²');
});
