/** The largest `limit` that the server accepts. */
export const MAX_PAGE_SIZE = 5000;

interface PageResponse<T> {
  data: { results: T[]; nextCursor: string | null };
}

export async function fetchAllPages<T>(
  fetchPage: (query: { cursor: string | null; limit: number }) => Promise<PageResponse<T>>,
): Promise<T[]> {
  const results: T[] = [];
  let cursor: string | null = null;
  do {
    const { data }: PageResponse<T> = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    results.push(...data.results);
    cursor = data.nextCursor;
  } while (cursor);
  return results;
}
