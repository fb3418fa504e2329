/** Each scale has an `id`, a `label` and the `temperaments` that offer it. */
export const SCALES = [];
