const NATIVE_PROP_PATTERN = /^(accessible|onStartShouldSetResponder|onResponder\w+)$/;

/** react-native-svg passes the body map's native props to the DOM, and React's warning about each covers the tab bar. */
export function ignoreSvgWarnings(): void {
  const logError = console.error;
  console.error = (...parts: unknown[]): void => {
    if (!parts.some((part) => typeof part === 'string' && NATIVE_PROP_PATTERN.test(part))) logError(...parts);
  };
}
