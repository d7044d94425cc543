import { stayClearOfMidnight } from './midnight';

beforeEach(stayClearOfMidnight);
