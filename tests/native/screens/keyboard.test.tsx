import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { KeyboardScroll } from '@/components/ui/keys/keyboardRoom';

test('a sheet scrolls to its focused field for the keyboard alone, and no further than it must', () => {
  const field = { measureLayout: (_content, found) => found(0, 400, 100, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<KeyboardScroll />);
  const scroll = screen.UNSAFE_getByType(ScrollView);
  const { scrollTo } = scroll.instance;
  const { keyboardDidShow } = Object.fromEntries(KeyboardEvents.addListener.mock.calls);
  const resize = (height) => fireEvent(scroll, 'layout', { nativeEvent: { layout: { height } } });

  resize(500);
  keyboardDidShow();
  resize(200);
  expect(scrollTo).not.toHaveBeenCalled();

  keyboardDidShow();
  expect(scrollTo).toHaveBeenCalledWith({ y: 256 });
});
