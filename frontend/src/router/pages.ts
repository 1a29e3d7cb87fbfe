// The page behind each name in routes.ts.
import type { ComponentType } from 'react';
// search and publish

// bookings and money

// chat

// safety

// account

import type { PageProps, StackParams, TabParams } from './routes';

export const TAB_PAGES: { [Name in keyof TabParams]?: ComponentType<PageProps<Name>> } = {
  // Search, Publish

  // Trips

  // Inbox

  // Profile
};

export const STACK_PAGES: { [Name in Exclude<keyof StackParams, 'Tabs'>]?: ComponentType<PageProps<Name>> } = {
  // search and publish

  // bookings and money

  // chat

  // safety

  // account
};
