import { StackActions, useNavigation } from '@react-navigation/native';

/** For something that is gone: one step back would only find the same news on the screen below. */
export function useLeaveScreensAbout(id: string): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(({ routes }) => {
      const first = routes.findIndex(({ params = {} }) => Object.values(params).includes(id));
      return StackActions.pop(routes.length - first);
    });
}
