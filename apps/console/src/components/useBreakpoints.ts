import { useWindowDimensions } from 'react-native';

const SIDEBAR_MIN_WIDTH = 1000;
const TWO_PANE_MIN_WIDTH = 720;

export function useBreakpoints() {
  const { width } = useWindowDimensions();
  return { hasSidebar: width >= SIDEBAR_MIN_WIDTH, hasTwoPanes: width >= TWO_PANE_MIN_WIDTH };
}
