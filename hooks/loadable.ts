/** Data on its way. While there is `data`, even old, it is shown and `error` is not. */
export type Loadable<Data> = {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** For `data` worked out from several sources: it fails and refreshes with them. */
export function derived<Data>(
  sources: Loadable<unknown>[],
  data: Data | undefined,
): Loadable<Data> {
  return {
    data,
    error: sources.find((source) => source.data === undefined && source.error)?.error ?? null,
    refetch: () => Promise.all(sources.map((source) => source.refetch())),
  };
}
