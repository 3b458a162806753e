import range from 'lodash/range';

import { runSimulation } from './simulation/runSimulation';

const firstSeed = Number(process.env.SYNC_FIRST_SEED ?? 1);
const seedCount = Number(process.env.SYNC_SEED_COUNT ?? 20);

const DISCARD_CONFLICT_COPIES = `
    CREATE TRIGGER discard_conflict_copies AFTER INSERT ON notes WHEN new.conflict_origin IS NOT NULL
    BEGIN UPDATE notes SET body = '' WHERE id = new.id; END`;

// Backoff timers and jitter would make a run depend on more than its seed.
beforeAll(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

describe('three devices under random edits, network faults, restarts, clock skew and server restores', () => {
    it.each(range(firstSeed, firstSeed + seedCount))('converge and lose no writing with seed %i', async (seed) => {
        const { deviceStates, waitingCounts, lostContent } = await runSimulation(seed);

        expect(lostContent).toEqual([]);
        expect(waitingCounts).toEqual([0, 0, 0]);
        expect(deviceStates).toEqual([deviceStates[0], deviceStates[0], deviceStates[0]]);
    });

    it('lose writing when conflict copies are discarded', async () => {
        const { lostContent } = await runSimulation(1, DISCARD_CONFLICT_COPIES);

        expect(lostContent).not.toEqual([]);
    });
});
