import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useAppServices';
import type { SessionState } from '@/services/sync/account/Session';

export function useSession(): SessionState {
    return useStore(useAppServices().sync.session.store);
}
