import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { palette } from '@/constants/palette';
import { formatCountdown } from '@/domain/dates/formatCountdown';
import { type AnniversaryOccurrence, describeAnniversary } from '@/domain/log/anniversaries';
import { ANNIVERSARY_COLOR } from '@/domain/log/logColors';
import { useToday } from '@/hooks/useClock';

export function AnniversaryRow({ occurrence, onPress }: { occurrence: AnniversaryOccurrence; onPress: () => void }) {
    const today = useToday();
    return (
        <ListRow
            icon="gift"
            iconColor={ANNIVERSARY_COLOR}
            title={occurrence.anniversary.title}
            subtitle={describeAnniversary(occurrence, today)}
            hasChevron={false}
            onPress={onPress}
        >
            <Tag
                label={formatCountdown(occurrence.day, today)}
                color={occurrence.day < today ? palette.slate : ANNIVERSARY_COLOR}
            />
        </ListRow>
    );
}
