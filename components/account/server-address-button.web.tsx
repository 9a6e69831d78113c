import type { ReactNode } from 'react';

/** The browser app talks only to the server that served it. */
export function ServerAddressButton(): ReactNode {
  return null;
}
