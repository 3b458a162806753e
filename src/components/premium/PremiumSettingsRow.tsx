export function PremiumSettingsRow() {
    return null;
}
