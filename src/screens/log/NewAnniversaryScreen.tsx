import { AnniversaryEditor } from '@/components/log/anniversaries/AnniversaryEditor';
import { useNewRecordId } from '@/hooks/records/useNewRecordId';
import { useToday } from '@/hooks/useClock';

export function NewAnniversaryScreen() {
    const anniversary = { id: useNewRecordId(), title: '', date: useToday(), yearly: true };
    return (
        <AnniversaryEditor
            isNew
            anniversary={anniversary}
        />
    );
}
