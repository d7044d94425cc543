import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 740;

/** Whether a question has to be packed tightly to fit without scrolling. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
