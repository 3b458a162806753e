import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeAlert, describeAlerts, listAlertPresets } from '@/domain/events/alerts';
import { useSetting } from '@/hooks/settings/useSetting';
import { useTheme } from '@/hooks/ui/useTheme';

interface AlertRowProps {
    alerts: number[];
    allDay: boolean;
    onChange: (alerts: number[]) => void;
}

export function AlertRow({ alerts, allDay, onChange }: AlertRowProps) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const clockFormat = useSetting('clockFormat');
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="bell"
                title={t('events.alerts.title')}
                value={describeAlerts({ alerts, allDay }, clockFormat)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title={t('events.alerts.title')}
                    onClose={() => setIsOpen(false)}
                >
                    <RowCard>
                        {sortBy(union(listAlertPresets(allDay), alerts)).map((alert) => (
                            <Row
                                key={alert}
                                role="checkbox"
                                aria-checked={alerts.includes(alert)}
                                onPress={() => onChange(sortBy(xor(alerts, [alert])))}
                            >
                                <CheckCircle
                                    isChecked={alerts.includes(alert)}
                                    color={colors.accentText}
                                />
                                <Text>{describeAlert(alert, allDay, clockFormat)}</Text>
                            </Row>
                        ))}
                    </RowCard>
                    <Button
                        label={t('common.done')}
                        onPress={() => setIsOpen(false)}
                    />
                </Sheet>
            )}
        </>
    );
}
