import '@/services/language';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import { View } from 'react-native';

import { useConfirmation } from './useConfirmation';
import { useLeaveGuard } from './useLeaveGuard';

const Stack = createNativeStackNavigator();

function openEditorWithChanges() {
  const navigation = createNavigationContainerRef();
  const { result } = renderHook(() => useLeaveGuard(true), {
    wrapper: ({ children }) => (
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={View} />
          <Stack.Screen name="Editor">{() => children}</Stack.Screen>
          <Stack.Screen name="Chat" component={View} />
        </Stack.Navigator>
      </NavigationContainer>
    ),
  });
  act(() => navigation.navigate('Editor'));
  return { navigation, leave: result.current };
}

test('a save that ends under another screen closes the editor, not that screen', () => {
  const { navigation, leave } = openEditorWithChanges();
  act(() => navigation.navigate('Chat'));

  act(leave);

  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Home', 'Chat']);
});

test('a save that ends while discarding is asked about takes the question away', () => {
  const { navigation, leave } = openEditorWithChanges();
  act(() => navigation.goBack());

  act(leave);

  expect(useConfirmation.getState().question).toBeNull();
});
