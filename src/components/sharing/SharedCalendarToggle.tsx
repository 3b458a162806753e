export function SharedCalendarToggle() {
    return null;
}
