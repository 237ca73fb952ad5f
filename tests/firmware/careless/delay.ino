#include "tutorial.h"

void setup() {
  Serial.begin(9600);
  setUpMotors();
}

void loop() {
  if (Serial.available()) {
    obeyNextLine(Serial);
    delay(150);  // Gives the servo time to get there.
  }
}
