import type { Page } from '@playwright/test';

const DECODER_PATH = 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm';
/** The modules of each digit in the left half of a UPC-A symbol; 1 is a bar. The right half inverts them. */
const DIGIT_MODULES = [
  '0001101',
  '0011001',
  '0010011',
  '0111101',
  '0100011',
  '0110001',
  '0101111',
  '0111011',
  '0110111',
  '0001011',
];

function encodeUpcA(code: string) {
  const modules = [...code].map((digit) => DIGIT_MODULES[Number(digit)]);
  const rightHalf = modules
    .slice(6)
    .join('')
    .replace(/./g, (module) => (module === '1' ? '0' : '1'));
  return `101${modules.slice(0, 6).join('')}01010${rightHalf}101`;
}

/** Makes the camera film the 12-digit `code`, and serves expo-camera's decoder locally. Call it before opening the app. */
export async function showBarcodeToCamera(page: Page, code: string) {
  await page.route('**/zxing_reader.wasm', (route) => route.fulfill({ path: DECODER_PATH }));
  await page.addInitScript((modules) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 800 });
      const context = canvas.getContext('2d')!;
      // A canvas stream emits a frame only when the canvas is drawn.
      setInterval(() => {
        context.fillStyle = '#BBB';
        context.fillRect(0, 0, canvas.width, canvas.height);
        context.fillStyle = '#000';
        [...modules].forEach((module, index) => context.fillRect(98 + index * 3, 340, 3 * Number(module), 120));
      }, 200);
      return canvas.captureStream();
    };
  }, encodeUpcA(code));
}
