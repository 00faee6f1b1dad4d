export { AddHousemateScreen as default } from '../../../src/features/household-requests/add-housemate-screen';
