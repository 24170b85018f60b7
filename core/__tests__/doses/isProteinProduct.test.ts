import { isProteinProduct } from '../../src/doses/isProteinProduct';

test.each([
  'Gold Standard 100% Whey',
  'casein',
  'Protein shake',
  'protein bars',
  'Pea protein',
  'Mass gainer',
  'Collagen powder',
  'Collagen peptides',
])('%s is food', (name) => expect(isProteinProduct(name)).toBe(true));

test.each([
  'Creatine',
  'Creatine powder',
  'Collagen capsules',
  'Casein-free probiotic',
  'Protein C concentrate',
  'Creatine in my protein shake',
])('%s is an intake', (name) => expect(isProteinProduct(name)).toBe(false));
