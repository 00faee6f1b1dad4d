import { loadTestFiles } from './support/load-test-files';

loadTestFiles(`${__dirname}/app`);
