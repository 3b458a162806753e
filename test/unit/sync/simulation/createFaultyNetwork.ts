import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Random } from '../../../../dev/data/createRandom';

const FAULT_PROBABILITY = 0.35;
const faults = ['dropRequest', 'delayRequest', 'duplicateRequest', 'loseReply', 'editDuringRequest'] as const;

export function createFaultyNetwork(serverAdapter: AxiosAdapter, random: Random) {
    const heldRequests: InternalAxiosRequestConfig[] = [];
    let isReliable = false;

    function createAdapter(editRecord: () => Promise<void>): AxiosAdapter {
        return async (config) => {
            const fault = !isReliable && random.pickBoolean(FAULT_PROBABILITY) ? random.pickItem(faults) : null;
            const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
            if (fault === 'delayRequest' || fault === 'duplicateRequest') {
                heldRequests.push(config);
            }
            if (fault === 'dropRequest' || fault === 'delayRequest') {
                throw networkError;
            }
            const response = await serverAdapter(config);
            if (fault === 'loseReply') {
                throw networkError;
            }
            if (fault === 'editDuringRequest') {
                await editRecord();
            }
            return response;
        };
    }

    return {
        createAdapter,
        endFaults: () => {
            isReliable = true;
        },
        /** Lets a held request reach the server, long after its sender stopped waiting. */
        deliverHeldRequest: async () => {
            const [config] = heldRequests.splice(random.pickInteger(0, heldRequests.length - 1), 1);
            if (config) {
                await serverAdapter({ ...config, validateStatus: () => true });
            }
        }
    };
}
