const GTIN_LENGTH = 14;

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Expands an 8-digit UPC-E code to UPC-A. Its seventh digit says where the zeros were removed. */
function expandUpcE(digits: string): string {
  const mode = Number(digits.charAt(6));
  const checkDigit = digits.charAt(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Returns the GTIN-14 of an EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14 code, or null for a wrong length or check digit.
 * Spaces and hyphens are ignored. Eight digits that are valid as both UPC-E and EAN-8 are read as UPC-E.
 */
export function normalizeBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{12,14})$/.test(digits) || Number(digits) === 0) return null;

  const candidates = /^[01]\d{7}$/.test(digits) ? [expandUpcE(digits), digits] : [digits];
  return candidates.find(hasValidCheckDigit)?.padStart(GTIN_LENGTH, '0') ?? null;
}
