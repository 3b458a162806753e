export function ConnectionsDrawerLink() {
    return null;
}
