import type { StaticScreenProps } from '@react-navigation/native';

import { AnniversaryEditor } from '@/components/log/anniversaries/AnniversaryEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useRecord } from '@/hooks/records/useRecord';
import { useFirstLoadedValue } from '@/hooks/ui/useFirstLoadedValue';

export function EditAnniversaryScreen({ route }: StaticScreenProps<{ id: string }>) {
    const anniversary = useFirstLoadedValue(useRecord('anniversary', route.params.id));
    if (!anniversary) {
        return anniversary === null ? <NotFoundScreen /> : null;
    }
    return (
        <AnniversaryEditor
            key={anniversary.id}
            anniversary={anniversary}
        />
    );
}
