#include <SoftwareSerial.h>
#include "tutorial.h"

SoftwareSerial module(2, 3);  // RX, TX

void setup() {
  module.begin(9600);
  setUpMotors();
}

void loop() {
  if (module.available()) obeyNextLine(module);
}
