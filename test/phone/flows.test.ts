import { loadTestFiles } from '@foyer/mobile/test/support/load-test-files';
import './support/backend';

loadTestFiles(`${__dirname}/flows`);
