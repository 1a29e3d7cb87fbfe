// A browser's text size. react-native-web reports a `fontScale` of 1 whatever it is.
const USUAL_FONT_PX = 16;

export function useTextScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX;
}
