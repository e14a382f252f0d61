/** About four times the size of a backup with 50,000 attempts. */
export const BACKUP_SIZE_LIMIT_MB = 64;
export const BACKUP_SIZE_LIMIT_BYTES = BACKUP_SIZE_LIMIT_MB * 1024 * 1024;
