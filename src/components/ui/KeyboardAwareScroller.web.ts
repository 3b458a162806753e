// A browser scrolls the focused input into view by itself.
export { ScrollView as KeyboardAwareScroller } from 'react-native';
