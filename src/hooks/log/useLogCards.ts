import { type LogCardSetting, resolveLogCards } from '@/domain/log/logCards';
import { useRecord } from '@/hooks/records/useRecord';
import { LOG_TAB_CONFIG_ID } from '@/schemas/log/logTabConfig';

export function useLogCards(): LogCardSetting[] | undefined {
    const config = useRecord('logTabConfig', LOG_TAB_CONFIG_ID);
    return config === undefined ? undefined : resolveLogCards(config);
}
