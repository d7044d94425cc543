import { emptyDatabase } from './backend';
import { stayClearOfMidnight } from './midnight';

beforeAll(emptyDatabase);
beforeEach(stayClearOfMidnight);
