import { testAppOn } from './everySketch';

testAppOn('reference');
