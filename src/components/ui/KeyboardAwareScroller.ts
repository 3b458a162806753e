export { KeyboardAwareScrollView as KeyboardAwareScroller } from 'react-native-keyboard-controller';
