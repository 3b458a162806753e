export function RemindersDrawerLink() {
    return null;
}
