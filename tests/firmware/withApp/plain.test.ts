import { testAppOn } from './everySketch';

testAppOn('plain');
