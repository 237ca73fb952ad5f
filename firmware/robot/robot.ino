// A robot for the app: an Uno or Nano with a Bluetooth LE serial module, 8 servos and 4 DC motors.
// Wiring and flashing are in ../README.md.

// The module takes pins 0 and 1. Pin 13 stays free, because the bootloader blinks it.
const uint8_t SERVOS = 8, DC_MOTORS = 4;
const uint8_t SERVO_PINS[SERVOS]       = {2, 3, 4, 5, 6, 7, 8, 9};  // S1 to S8
const uint8_t FORWARD_PINS[DC_MOTORS]  = {10, A0, A2, A4};          // M1 to M4
const uint8_t BACKWARD_PINS[DC_MOTORS] = {11, A1, A3, A5};

const long BAUD = 9600;
const char HANDSHAKE[] = "OK,E300,1.0";
const int PULSE_AT_0_US = 544, PULSE_AT_180_US = 2400;
// The app repeats a running motor's speed about once a second.
const unsigned long SILENCE_LIMIT_MS = 2500;

// Servos: Timer1 gives each in turn a slot for its pulse, and eight slots make 20 ms.

const int TICK_US = 4;
const int SLOT_TICKS = 2500 / TICK_US;
const int EDGE_DELAY_TICKS = 5;
// 0 is no pulse. A servo stays limp until its first line, since only the app knows its limits.
volatile uint16_t pulseTicks[SERVOS];

ISR(TIMER1_COMPA_vect) {
  static uint8_t servo;
  static uint16_t highTicks;
  // A serial byte can hold this interrupt up. An edge at a fixed time after it was due is steady.
  while ((int16_t)(TCNT1 - OCR1A) < EDGE_DELAY_TICKS) {}

  if (highTicks == 0 && pulseTicks[servo] > 0) {
    digitalWrite(SERVO_PINS[servo], HIGH);
    highTicks = pulseTicks[servo];
    OCR1A += highTicks;
  } else {
    digitalWrite(SERVO_PINS[servo], LOW);
    OCR1A += SLOT_TICKS - highTicks;
    highTicks = 0;
    servo = (servo + 1) % SERVOS;
  }
}

void setAngle(uint8_t servo, int angle) {
  const int pulseUs = map(angle, 0, 180, PULSE_AT_0_US, PULSE_AT_180_US);
  const uint16_t ticks = (pulseUs + TICK_US / 2) / TICK_US;
  noInterrupts();
  pulseTicks[servo] = ticks;
  interrupts();
}

// DC motors: both inputs of a driver are pulsed, so that a wheel is as fast backward as forward.
// That takes eight pins and analogWrite() has four left, so loop() follows Timer2's count instead.

int8_t speeds[DC_MOTORS];

void driveDcMotors() {
  const int8_t percent = TCNT2;
  for (uint8_t motor = 0; motor < DC_MOTORS; motor++) {
    digitalWrite(FORWARD_PINS[motor], speeds[motor] > percent);
    digitalWrite(BACKWARD_PINS[motor], -speeds[motor] > percent);
  }
}

void stopDcMotors() {
  memset(speeds, 0, sizeof speeds);
}

// Lines

// The place of a port such as "S3" among the ports with that letter, or -1.
int portIndex(const char *port, char letter, uint8_t count) {
  const int index = strlen(port) == 2 && port[0] == letter ? port[1] - '1' : -1;
  return index >= 0 && index < count ? index : -1;
}

// Only a number that reads the same when written back counts: not "", "+5", "05" or "5x".
bool isNumberWithin(const char *text, int least, int most) {
  char written[sizeof "-32768"];
  const int number = atoi(text);
  return strcmp(itoa(number, written, 10), text) == 0 && number >= least && number <= most;
}

// Carries out a line and gives its reply.
const char *obey(char *line) {
  if (strcmp(line, "HELLO") == 0) return HANDSHAKE;
  if (strcmp(line, "STOP") == 0) {
    stopDcMotors();
    return "OK";
  }

  const char *command = strsep(&line, ",");
  const char *port = strsep(&line, ",");
  const char *value = strsep(&line, ",");
  const bool hasThreeFields = value && !line;
  const bool isServo = strcmp(command, "S") == 0;
  if (!hasThreeFields || !(isServo || strcmp(command, "D") == 0)) return "ERR,COMMAND";

  const int index = isServo ? portIndex(port, 'S', SERVOS) : portIndex(port, 'M', DC_MOTORS);
  if (index < 0) return "ERR,PORT";
  const bool inRange = isServo ? isNumberWithin(value, 0, 180) : isNumberWithin(value, -100, 100);
  if (!inRange) return "ERR,RANGE";

  if (isServo) setAngle(index, atoi(value));
  else speeds[index] = atoi(value);
  return "OK";
}

unsigned long lastValidLineMs;

void hear(char letter) {
  static char line[20];
  static uint8_t length;
  static bool spoilt;
  if (letter != '\n') {
    // A zero byte would hide the rest of the line from obey().
    if (letter == '\0' || length == sizeof line - 1) spoilt = true;
    else line[length++] = letter;
    return;
  }

  if (length > 0 && line[length - 1] == '\r') length--;
  line[length] = '\0';
  const char *reply = spoilt ? "ERR,COMMAND" : obey(line);
  if (strncmp(reply, "OK", 2) == 0) lastValidLineMs = millis();
  Serial.print(reply);
  Serial.print('\n');
  length = 0;
  spoilt = false;
}

void setup() {
  for (uint8_t pin : SERVO_PINS) pinMode(pin, OUTPUT);
  for (uint8_t pin : FORWARD_PINS) pinMode(pin, OUTPUT);
  for (uint8_t pin : BACKWARD_PINS) pinMode(pin, OUTPUT);

  // Timer1 runs freely at 16 MHz / 64, and interrupts when it reaches OCR1A.
  TCCR1A = 0;
  TCCR1B = bit(CS11) | bit(CS10);
  OCR1A = TCNT1 + SLOT_TICKS;
  TIFR1 = bit(OCF1A);
  TIMSK1 = bit(OCIE1A);

  // Timer2 counts from 0 to 99 at 16 MHz / 1024, which is 156 times a second.
  TCCR2A = bit(WGM21);
  TCCR2B = bit(CS22) | bit(CS21) | bit(CS20);
  OCR2A = 99;

  Serial.begin(BAUD);
}

void loop() {
  // Printing to a full buffer would wait, and hold up the DC motors.
  const bool hasRoomToReply = Serial.availableForWrite() >= SERIAL_TX_BUFFER_SIZE / 2;
  if (Serial.available() && hasRoomToReply) hear(Serial.read());
  if (millis() - lastValidLineMs >= SILENCE_LIMIT_MS) stopDcMotors();
  driveDcMotors();
}
