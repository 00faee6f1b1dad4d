import { readdirSync } from 'node:fs';
import { join } from 'node:path';
// These modules declare hooks, which would otherwise apply only to the first file that imports them.
import './fake-api';
import './launch-app';
import './pseudo-locale';
import './render-ble-app';

/**
 * Declares the tests of every file in `directory` in the caller's module registry, so none of them
 * may call jest.mock. Run separately, each file would load React Native and the app again, which
 * doubles the time.
 */
export function loadTestFiles(directory) {
  describe.each(readdirSync(directory))('%s', (fileName) => {
    require(join(directory, fileName));
  });
}
