// French texts of the Inbox and threads.
import type { chat as english } from '../en/chat';

export const chat: typeof english = {};
