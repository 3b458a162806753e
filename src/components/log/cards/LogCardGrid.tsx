import { useNavigation } from '@react-navigation/native';
import { Fragment, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiarySummaryCard } from '@/components/diary/DiarySummaryCard';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/layout';
import { palette } from '@/constants/palette';
import type { LogCardType } from '@/domain/log/logCards';
import type { Day } from '@/schemas/fields';
import type { LogType } from '@/schemas/log/logType';

import { AnniversariesCard } from './AnniversariesCard';
import { MeasurementCard } from './MeasurementCard';
import { PhotosCard } from './PhotosCard';
import { WorkoutCard } from './WorkoutCard';

interface LogCardGridProps {
    cardTypes: LogCardType[];
    day: Day;
    onAddEntry: (type: LogType) => void;
}

export function LogCardGrid({ cardTypes, day, onAddEntry }: LogCardGridProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    function renderCard(type: LogCardType) {
        switch (type) {
            case 'diary':
                return (
                    <FullWidth>
                        <DiarySummaryCard day={day} />
                    </FullWidth>
                );
            case 'photo':
                return (
                    <FullWidth>
                        <PhotosCard
                            day={day}
                            onPress={() => onAddEntry(type)}
                        />
                    </FullWidth>
                );
            case 'anniversaries':
                return (
                    <FullWidth>
                        <AnniversariesCard />
                    </FullWidth>
                );
            case 'workout':
                return (
                    <FullWidth>
                        <WorkoutCard
                            day={day}
                            onPress={() => onAddEntry(type)}
                        />
                    </FullWidth>
                );
            case 'statistics':
                return (
                    <RowCard style={styles.fullWidth}>
                        <ListRow
                            icon="trending-up"
                            iconColor={palette.blue}
                            title={t('log.types.statistics')}
                            subtitle={t('log.cards.statistics')}
                            onPress={() => navigation.navigate('Statistics')}
                        />
                    </RowCard>
                );
            default:
                return (
                    <MeasurementCard
                        type={type}
                        day={day}
                        onPress={() => onAddEntry(type)}
                    />
                );
        }
    }

    return (
        <View style={styles.grid}>
            {cardTypes.map((type) => (
                <Fragment key={type}>{renderCard(type)}</Fragment>
            ))}
        </View>
    );
}

function FullWidth({ children }: PropsWithChildren) {
    return <View style={styles.fullWidth}>{children}</View>;
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
    fullWidth: { width: '100%' }
});
