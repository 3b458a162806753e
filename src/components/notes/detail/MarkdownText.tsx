import { Platform, Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { fontFamilies } from '@/constants/typography';
import type { MarkdownSpan } from '@/domain/notes/parseMarkdown';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { useOpenUrl } from '@/hooks/ui/useOpenUrl';

export function MarkdownText({ spans, ...textProps }: TextProps & { spans: MarkdownSpan[] }) {
    const styles = useStyles();
    const openUrl = useOpenUrl();
    return (
        <Text {...textProps}>
            {spans.map(({ text, isBold, isItalic, isStruck, isCode, url }, index) => (
                <NativeText
                    key={index}
                    role={url ? 'link' : undefined}
                    onPress={url ? () => openUrl(url) : undefined}
                    style={[
                        isItalic && styles.italic,
                        isBold && styles.bold,
                        isStruck && styles.struck,
                        isCode && styles.code,
                        url ? styles.link : null
                    ]}
                >
                    {text}
                </NativeText>
            ))}
        </Text>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bold: { fontFamily: fontFamilies.semibold },
    // iOS does not slant a font that has no italic face.
    italic: { fontStyle: 'italic', ...Platform.select({ ios: { fontFamily: 'System' } }) },
    struck: { textDecorationLine: 'line-through' },
    code: {
        fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
        fontSize: 13,
        backgroundColor: colors.surfaceMuted
    },
    link: { color: colors.accentText, textDecorationLine: 'underline' }
}));
