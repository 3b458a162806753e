import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { palette } from '@/constants/palette';
import { fontFamilies } from '@/constants/typography';
import { highlightMatches } from '@/domain/search/highlightMatches';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { mixColors } from '@/lib/colors';

interface HighlightedTextProps extends TextProps {
    text: string;
    /** Normalized search terms. */
    terms: string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps) {
    const styles = useStyles();
    return (
        <Text {...textProps}>
            {highlightMatches(text, terms).map((segment, index) =>
                segment.isMatch ? (
                    <NativeText
                        key={index}
                        style={styles.match}
                    >
                        {segment.text}
                    </NativeText>
                ) : (
                    segment.text
                )
            )}
        </Text>
    );
}

const useStyles = createThemedStyles((colors) => ({
    match: {
        color: colors.text,
        fontFamily: fontFamilies.medium,
        backgroundColor: mixColors(palette.amber, colors.surface, 0.36)
    }
}));
