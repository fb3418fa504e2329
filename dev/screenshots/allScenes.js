import { readdirSync } from 'node:fs';
import path from 'node:path';

/**
 * Every `[name, arrange]` pair. Each file in `scenes/` exports an object of them, and
 * `arrange(app)` brings a fresh install to one screen, dialog or empty state.
 */
export function allScenes() {
  const folder = path.join(__dirname, 'scenes');
  return readdirSync(folder).flatMap((file) =>
    Object.entries(require(path.join(folder, file)).default)
  );
}
