import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AddButtonProps } from '@/components/ui/AddButton';
import { ListColumn } from '@/components/ui/ListColumn';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SplitView } from '@/components/ui/SplitView';
import { TabScreen } from '@/components/ui/TabScreen';
import { spacing } from '@/constants/layout';
import { useSetRouteParams } from '@/hooks/ui/useSetRouteParams';

const segments = ['timetable', 'exams'] as const;
export type SchoolSegment = (typeof segments)[number];
export type SchoolParams = { segment?: SchoolSegment; timetableId?: string };

interface SchoolFrameProps {
    segment: SchoolSegment;
    actions?: ReactNode;
    addButton?: AddButtonProps;
    /** The second pane on a wide screen. */
    detail?: ReactNode;
    children?: ReactNode;
}

/** The header and segment control that both halves of the School tab share. */
export function SchoolFrame({ segment, actions, addButton, detail, children }: SchoolFrameProps) {
    const { t } = useTranslation();
    const setParams = useSetRouteParams<SchoolParams>();
    return (
        <SplitView detail={detail}>
            <TabScreen
                title={t('school.title')}
                background={segment === 'timetable' ? 'surface' : 'background'}
                actions={actions}
                addButton={addButton}
            >
                <ListColumn style={styles.segments}>
                    <SegmentedControl<SchoolSegment>
                        label={t('school.segmentLabel')}
                        options={segments.map((value) => ({ value, label: t(`school.segments.${value}`) }))}
                        value={segment}
                        onChange={(value) => setParams({ segment: value })}
                    />
                </ListColumn>
                {children}
            </TabScreen>
        </SplitView>
    );
}

const styles = StyleSheet.create({
    segments: { paddingBottom: spacing.tight }
});
