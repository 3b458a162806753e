import { useAppServices } from '@/hooks/useAppServices';
import type { ConfirmationRequest } from '@/stores/overlayStore';

/** Returns a function that opens a confirm dialog. */
export function useRequestConfirmation(): (request: ConfirmationRequest) => void {
    const { overlayStore } = useAppServices();
    return (confirmation) => overlayStore.setState({ confirmation });
}
