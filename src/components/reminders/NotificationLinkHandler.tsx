export function NotificationLinkHandler() {
    return null;
}
