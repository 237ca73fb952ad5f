import { testAppOn } from './everySketch';

testAppOn('delay');
