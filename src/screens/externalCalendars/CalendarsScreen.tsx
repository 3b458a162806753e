import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalCalendarRow } from '@/components/externalCalendars/ExternalCalendarRow';
import { RejectedWriteRow } from '@/components/externalCalendars/RejectedWriteRow';
import { RowCard } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SelectRow } from '@/components/ui/SelectRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { sourceNames } from '@/domain/externalCalendars/ExternalEvent';
import {
    useExternalCalendars,
    useRejectedWrites,
    useTargetCalendars
} from '@/hooks/externalCalendars/useExternalCalendars';
import { useUpdateSettings } from '@/hooks/settings/useSetting';

export function CalendarsScreen() {
    const { t } = useTranslation();
    const updateSettings = useUpdateSettings();
    const calendars = useExternalCalendars() ?? [];
    const rejectedWrites = useRejectedWrites();
    const { options, defaultCalendarId } = useTargetCalendars();
    const usedSources = sourceNames.filter((name) => calendars.some(({ source }) => source === name));
    return (
        <StackScreen title={t('externalCalendars.title')}>
            <ScrollContent>
                {rejectedWrites.length > 0 && (
                    <>
                        <SectionTitle title={t('externalCalendars.rejected.title')} />
                        <RowCard>
                            {rejectedWrites.map((write) => (
                                <RejectedWriteRow
                                    key={write.id}
                                    write={write}
                                />
                            ))}
                        </RowCard>
                    </>
                )}
                <RowCard>
                    <SelectRow
                        title={t('externalCalendars.defaultCalendar')}
                        options={options}
                        value={defaultCalendarId}
                        onChange={(id) => updateSettings({ defaultCalendarId: id })}
                    />
                </RowCard>
                {usedSources.map((name) => (
                    <Fragment key={name}>
                        <SectionTitle
                            title={t(
                                name === 'google' ? 'externalCalendars.google.title' : 'externalCalendars.device.title'
                            )}
                        />
                        <RowCard>
                            {calendars
                                .filter(({ source }) => source === name)
                                .map((calendar) => (
                                    <ExternalCalendarRow
                                        key={calendar.id}
                                        calendar={calendar}
                                    />
                                ))}
                        </RowCard>
                    </Fragment>
                ))}
            </ScrollContent>
        </StackScreen>
    );
}
