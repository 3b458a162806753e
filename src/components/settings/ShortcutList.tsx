import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';
import { commandKeys, commands } from '@protocol/commands';

const keySymbols: Partial<Record<string, string>> = { ArrowLeft: '←', ArrowRight: '→' };

export function ShortcutList() {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <RowCard>
            {commands.map((command) => (
                <ListRow
                    key={command}
                    title={t(`settings.shortcuts.commands.${command}`)}
                >
                    <Text
                        weight="medium"
                        style={styles.key}
                    >
                        {keySymbols[commandKeys[command]] ?? commandKeys[command].toUpperCase()}
                    </Text>
                </ListRow>
            ))}
        </RowCard>
    );
}

const useStyles = createThemedStyles((colors) => ({
    key: {
        minWidth: 30,
        padding: 3,
        borderWidth: 1,
        borderBottomWidth: 2,
        borderRadius: radii.tag,
        borderColor: colors.borderStrong,
        textAlign: 'center'
    }
}));
