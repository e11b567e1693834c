import { parseSearchTerms, removeSearchTerm } from './searchTerms';

it.each([
  ['22k bangles 18-22g', ['22K', 'Bangles', '18–22 g']],
  ['rose gold ring size 6', ['Rose gold', 'Ring', 'Size 6']],
  ['sapphire under 1500', ['Sapphire', 'Under 1,500 EUR']],
  ['916 chain about 10g', ['916 (22K)', 'Chain', 'About 10 g']],
  ['diamond 0.50 ct', ['Diamond', '0.5 ct']],
  ['a ring in 18k or 22k', ['Ring', '18K or 22K']],
  ['chain,22k, 45 cm', ['Chain', '22K', '45 cm']],
  ['bangle 18-22 g', ['Bangle', '18–22 g']],
  ['18k and 22k', ['18K', '22K']],
  ['18k-22k ring', ['18K–22K', 'Ring']],
  ['10k-20k ring', ['10,000 EUR – 20,000 EUR', 'Ring']],
  ['under 1.1 lakh', ['Under 110,000 EUR']],
  ['size 6 10g', ['Size 6', '10 g']],
  ['  ', []],
])('reads "%s" as %j', (text, expectedLabels) => {
  expect(parseSearchTerms(text, 'EUR').map(term => term.label)).toEqual(expectedLabels);
});

it.each([
  ['rose gold ring size 6', 0, 'ring size 6'],
  ['rose gold ring size 6', 2, 'rose gold ring'],
  ['a ring in 18k or 22k', 1, 'ring'],
  ['something in gold', 0, ''],
])('removes from "%s" the term at %i', (text, termIndex, expectedText) => {
  expect(removeSearchTerm(text, termIndex)).toBe(expectedText);
});
