import type { PropsWithChildren, ReactElement } from 'react';

/** The feature providers of a signed-in user. They remount when the user changes. */
export function SignedInProviders({
  children,
}: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
