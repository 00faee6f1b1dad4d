import { expect, it } from 'vitest';
import { foldAccents } from '../src/text-folding';

it.each([
  ['José O’Neill', 'Jose ONeill'],
  ['Søren Ærø', 'Soren aero'],
  ['Łukasz Wałęsa', 'lukasz Walesa'],
  ['Đặng Thị', 'dang Thi'],
  ['Weiß', 'Weiss'],
  ['Lebœuf', 'Leboeuf'],
  ['İpek Yıldız', 'Ipek Yildiz'],
  ['Þórður', 'thordur'],
  ['Kaʻimi', 'Kaimi'],
  ['２０４', '204'],
  ['李明', '李明'],
])('folds %j to %j', (text, expectedText) => {
  expect(foldAccents(text)).toBe(expectedText);
});
