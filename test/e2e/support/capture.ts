import { type AppDriver, expect } from './fixtures';

const HAVE_ENOUGH_DATA = 4;

/** In a browser, expo-camera reports that it is ready before the first video frame. */
export async function tapShutter(app: AppDriver, label = 'Take photo') {
  const shutter = app.getButton(label);
  await expect(shutter.page().locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await shutter.click();
}

export async function recordClip(app: AppDriver) {
  await app.tapButton('Start recording');
  await expect(app.getText(/^[1-5]\d s left$/)).toBeVisible();
  await app.tapButton('Finish recording');
}
