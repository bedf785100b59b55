/** Ten times what ten years of daily use makes. Tombstones count. */
export const RECORDS_PER_ACCOUNT = 200_000;

/** A full account can be sent again, or pulled, several times over within one window. */
export const SYNCS_PER_WINDOW = 6000;
export const SYNC_WINDOW_SECONDS = 300;

export const RECORDS_PER_PAGE = 2000;
