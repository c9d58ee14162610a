import type {ReactNode} from 'react';
import {Body} from '../Screen';
import {FailureNotice, SavedDataBanner} from './Failure';
import {SkeletonRows} from './Loading';

interface Props<Data> {
  query: {data: Data | undefined; error: unknown; refetch(): Promise<unknown>};
  children(data: Data): ReactNode;
}

/** A screen's body before its first data: loading, offline or failed. */
export const PendingBody = ({query}: Omit<Props<unknown>, 'children'>) => (
  <Body centred={Boolean(query.error)}>
    {query.error ? (
      <FailureNotice error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonRows count={3} />
    )}
  </Body>
);

/** A screen's body in every state of its query, with pull to refresh. */
export function QueryBody<Data>({query, children}: Props<Data>) {
  return query.data === undefined ? (
    <PendingBody query={query} />
  ) : (
    <Body onRefresh={query.refetch}>
      <SavedDataBanner error={query.error} onRetry={query.refetch} />
      {children(query.data)}
    </Body>
  );
}
