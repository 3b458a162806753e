export interface Haptics {
    playSelection: () => void;
    playImpact: () => void;
}
