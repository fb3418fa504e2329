export const MEGABYTE = 1024 * 1024;

/** The length of one cycle of a custom wave. */
export const WAVE_FRAMES = 2048;

/** A wave file, or a zip of them. */
export const MAX_IMPORT_BYTES = 32 * MEGABYTE;

export const MAX_ZIP_ENTRIES = 1000;

/** One file in a zip, once unpacked. */
export const MAX_ZIP_ENTRY_BYTES = MEGABYTE;

export const MAX_PRESET_BYTES = MEGABYTE;

export const MAX_WAVE_CHANNELS = 32;

/** A backup is read and written one part at a time, so only a part needs to fit in memory. */
export const MAX_BACKUP_BYTES = 2048 * MEGABYTE;

/** The library, or one recording. */
export const MAX_BACKUP_PART_BYTES = 100 * MEGABYTE;

export const MAX_BACKUP_PARTS = 10000;
