import { useWindowDimensions } from 'react-native';

const ROOM_FOR_COLUMNS = 900;

/** Whether the window has room for things side by side, at the user's text size. */
export function useWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= ROOM_FOR_COLUMNS * fontScale;
}
