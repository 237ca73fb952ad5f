import { testAppOn } from './everySketch';

testAppOn('softwareSerial');
