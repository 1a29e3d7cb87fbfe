// English texts of the Inbox and threads.

export const chat = {};
