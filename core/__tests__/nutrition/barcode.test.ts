import { normalizeBarcode } from '@core/nutrition/barcode';

describe('normalizeBarcode', () => {
  it.each(['031146262571', '0031146262571', '00031146262571', '0 31146-26257 1'])('reads %s as one GTIN-14', (code) => {
    expect(normalizeBarcode(code)).toBe('00031146262571');
  });

  it.each([
    ['04252614', '00042100005264'],
    ['01234531', '00012300000451'],
    ['01234543', '00012340000053'],
    ['01234565', '00012345000065'],
  ])('expands the UPC-E code %s', (code, expected) => {
    expect(normalizeBarcode(code)).toBe(expected);
  });

  it('pads an EAN-8 code without expanding it', () => {
    expect(normalizeBarcode('96385074')).toBe('00000096385074');
  });

  it('rejects a wrong check digit', () => {
    expect(normalizeBarcode('031146262572')).toBeNull();
  });

  it.each(['', '12345', '03114626257a', '000000000000', '000031146262571'])('rejects "%s"', (code) => {
    expect(normalizeBarcode(code)).toBeNull();
  });
});
