// Compiles each sketch for an Uno, into the images that tests/firmware runs.
// With --check it writes nothing, and fails if an image is not what its sketch compiles to.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import which from 'which';

const SKETCHES = {
  reference: 'firmware/robot/robot.ino',
  plain: 'tests/firmware/careless/plain.ino',
  softwareSerial: 'tests/firmware/careless/softwareSerial.ino',
  delay: 'tests/firmware/careless/delay.ino',
};

const ARDUINO = '/usr/share/arduino/hardware/arduino/avr';
const CORE_FOLDERS = ['cores/arduino', 'variants/standard', 'libraries/SoftwareSerial/src'].map(
  (folder) => path.join(ARDUINO, folder),
);

// The Arduino IDE's options for an Uno. Debian's compiler lacks DECIMAL_DIG, which the core needs.
const UNO = [
  ...['-mmcu=atmega328p', '-DF_CPU=16000000L', '-DARDUINO_AVR_UNO', '-DARDUINO_ARCH_AVR'],
  ...['-Os', '-flto', '-ffunction-sections', '-fdata-sections', '-DDECIMAL_DIG=__DECIMAL_DIG__'],
  ...CORE_FOLDERS.map((folder) => `-I${folder}`),
];
const CPP = ['-std=gnu++11', '-fpermissive', '-fno-exceptions', '-fno-threadsafe-statics'];
const LANGUAGES: Record<string, string[]> = {
  '.c': ['-std=gnu11'],
  '.cpp': CPP,
  '.ino': [...CPP, '-Wall', '-Wextra', '-Werror', '-include', 'Arduino.h', '-x', 'c++'],
};

const { check } = parseArgs({ options: { check: { type: 'boolean' } } }).values;

if (!which.sync('avr-gcc', { nothrow: true }) || !fs.existsSync(ARDUINO)) {
  console.error("Compiling the sketches needs Debian's gcc-avr, avr-libc and arduino-core-avr.");
  process.exit(1);
}

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'firmware-'));
process.on('exit', () => fs.rmSync(scratch, { recursive: true }));

const inProject = (file: string) => path.join(__dirname, '..', file);
const run = (tool: string, ...options: string[]) =>
  execFileSync(tool, options, { cwd: scratch, stdio: 'inherit' });

function compile(source: string): string {
  const object = `${path.basename(source)}.o`;
  run('avr-gcc', ...UNO, ...LANGUAGES[path.extname(source)], '-c', source, '-o', object);
  return object;
}

function buildImage(sketch: string): Buffer {
  run('avr-gcc', ...UNO, '-Wl,--gc-sections', compile(sketch), 'core.a', '-lm', '-o', 'sketch.elf');
  run('avr-objcopy', '-O', 'binary', '-R', '.eeprom', 'sketch.elf', 'sketch.bin');
  return fs.readFileSync(path.join(scratch, 'sketch.bin'));
}

// Sorted, because the order of linking decides where each function lies in the image.
const coreSources = CORE_FOLDERS.flatMap((folder) =>
  fs.readdirSync(folder).map((file) => path.join(folder, file)),
)
  .filter((file) => path.extname(file) in LANGUAGES)
  .sort();
run('avr-gcc-ar', 'rcs', 'core.a', ...coreSources.map(compile));

for (const [name, sketch] of Object.entries(SKETCHES)) {
  const image = buildImage(inProject(sketch));
  const imageFile = inProject(`tests/firmware/images/${name}.bin`);
  if (!check) fs.writeFileSync(imageFile, image);
  if (image.equals(fs.readFileSync(imageFile))) {
    console.log(`${sketch}: ${image.length} bytes`);
  } else {
    console.error(`The image of ${sketch} is stale. Run "npm run build:firmware" and commit it.`);
    process.exitCode = 1;
  }
}
