export function PremiumDrawerLink() {
    return null;
}
