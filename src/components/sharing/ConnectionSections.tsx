import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { palette } from '@/constants/palette';
import type { Connection } from '@protocol/sharing';

import { PeerRow, RequestRow } from './ConnectionRows';
import { InviteRow } from './InviteRow';

interface ConnectionSectionsProps {
    connections: Connection[];
    /** True until the server has first answered, when an empty list says nothing yet. */
    isLoading: boolean;
}

export function ConnectionSections({ connections, isLoading }: ConnectionSectionsProps) {
    const { t } = useTranslation();
    const [requests, peers] = partition(connections, (connection) => connection.status === 'pending');
    return (
        <>
            {requests.length > 0 && (
                <>
                    <SectionTitle title={t('sharing.requests.title')} />
                    <RowCard>
                        {sortBy(requests, 'inviteDirection').map((connection) => (
                            <RequestRow
                                key={connection.id}
                                connection={connection}
                            />
                        ))}
                    </RowCard>
                </>
            )}
            <SectionTitle title={t('sharing.people.title')} />
            <RowCard>
                {peers.map((connection) => (
                    <PeerRow
                        key={connection.id}
                        connection={connection}
                    />
                ))}
                {peers.length === 0 && (
                    <ListRow
                        icon="users"
                        iconColor={palette.slate}
                        title={t(isLoading ? 'sharing.loading' : 'sharing.people.empty')}
                        subtitle={isLoading ? undefined : t('sharing.people.emptyHint')}
                    >
                        {isLoading && (
                            <ActivityIndicator
                                aria-hidden
                                color={palette.slate}
                            />
                        )}
                    </ListRow>
                )}
                <InviteRow />
            </RowCard>
        </>
    );
}
