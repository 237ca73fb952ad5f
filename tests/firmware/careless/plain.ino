#include "tutorial.h"

void setup() {
  Serial.begin(9600);
  setUpMotors();
}

void loop() {
  if (Serial.available()) obeyNextLine(Serial);
}
