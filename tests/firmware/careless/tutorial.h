// The protocol as a tutorial would read it. Its faults are the point: toInt() makes a number of
// anything, no value is checked, and nothing stops a motor when the app goes quiet.

// Stands in for Servo.write() and analogWrite(). The simulated Uno watches these spare registers,
// and writing them takes too few cycles to change the serial timing.
void setMotor(char portLetter, int portNumber, int value) {
  GPIOR1 = lowByte(value);
  GPIOR2 = highByte(value);
  GPIOR0 = (portLetter == 'S' ? 0 : 8) + portNumber - 1;
}

void setUpMotors() {
  for (int servo = 1; servo <= 8; servo++) setMotor('S', servo, 90);
}

void obeyNextLine(Stream &module) {
  String line = module.readStringUntil('\n');
  line.trim();
  int port = line.substring(3).toInt();
  int value = line.substring(line.lastIndexOf(',') + 1).toInt();

  if (line == "HELLO") {
    module.println("OK,E301,1.0");
  } else if (line == "STOP") {
    for (int motor = 1; motor <= 4; motor++) setMotor('M', motor, 0);
    module.println("OK");
  } else if (line.startsWith("S,") && port >= 1 && port <= 8) {
    setMotor('S', port, value);
    module.println("OK");
  } else if (line.startsWith("D,") && port >= 1 && port <= 4) {
    setMotor('M', port, value);
    module.println("OK");
  } else {
    module.println("ERR,1");
  }
}
