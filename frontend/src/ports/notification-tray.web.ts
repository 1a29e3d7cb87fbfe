// A browser gets no system notifications: its banner waits in the page instead.

export const notificationTray = null;
