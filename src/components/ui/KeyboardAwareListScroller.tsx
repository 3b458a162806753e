import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/layout';

/** The `renderScrollComponent` of a list that contains text inputs. */
export function KeyboardAwareListScroller(props: ScrollViewProps) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={spacing.section}
            keyboardShouldPersistTaps="handled"
            {...props}
        />
    );
}
