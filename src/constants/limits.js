export const MEGABYTE = 1024 * 1024;

/** The length of one cycle of a custom wave. */
export const WAVE_FRAMES = 2048;

/** A wave file, or a zip of them. */
export const MAX_IMPORT_BYTES = 32 * MEGABYTE;

export const MAX_ZIP_ENTRIES = 1000;

/** One file in a zip, once unpacked. */
export const MAX_ZIP_ENTRY_BYTES = MEGABYTE;

export const MAX_PRESET_BYTES = MEGABYTE;
