export interface Random {
    /** Returns an integer from `minimum` to `maximum`, inclusive. */
    pickInteger: (minimum: number, maximum: number) => number;
    pickItem: <Item>(items: readonly Item[]) => Item;
    /** Returns true with the given probability. */
    pickBoolean: (probability: number) => boolean;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
    let state = seed;

    function pickFraction(): number {
        state = (state * MULTIPLIER) % MODULUS;
        return state / MODULUS;
    }

    return {
        pickInteger: (minimum, maximum) => minimum + Math.floor(pickFraction() * (maximum - minimum + 1)),
        pickBoolean: (probability) => pickFraction() < probability,
        pickItem(items) {
            const item = items[Math.floor(pickFraction() * items.length)];
            if (item === undefined) {
                throw new Error('items must not be empty');
            }
            return item;
        }
    };
}
