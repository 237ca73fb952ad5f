// What each serial module offers. Written apart from the kit profile, so a typo there shows.

const short = (uuid) => `0000${uuid}-0000-1000-8000-00805f9b34fb`;
const nordic = (digit) => `6e40000${digit}-b5a3-f393-e0a9-e50e24dcca9e`;

/** `role` marks what is wired to the controller: "in" takes lines, "out" carries replies. */
const characteristic = (service, uuid, properties, role = '') => ({
  service,
  uuid,
  write: properties.includes('write'),
  writeWithoutResponse: properties.includes('quickWrite'),
  notify: properties.includes('notify'),
  indicate: properties.includes('indicate'),
  takesLines: role.includes('in'),
  carriesReplies: role.includes('out'),
});

const MICROCHIP = '49535343-fe7d-4ae5-8fa9-9fafd205e455';
const deviceName = characteristic(short('1800'), short('2a00'), ['write']);

export const SERIAL_MODULE_LAYOUTS = {
  hm10: [characteristic(short('ffe0'), short('ffe1'), ['quickWrite', 'notify'], 'in out')],
  jdy: [
    deviceName,
    characteristic(short('ffe0'), short('ffe2'), ['write', 'quickWrite', 'notify']),
    characteristic(short('ffe0'), short('ffe1'), ['write', 'quickWrite', 'notify'], 'in out'),
  ],
  nordic: [
    deviceName,
    characteristic(nordic(1), nordic(2), ['write', 'quickWrite'], 'in'),
    characteristic(nordic(1), nordic(3), ['notify'], 'out'),
  ],
  nordicSwapped: [
    characteristic(nordic(1), nordic(2), ['notify'], 'out'),
    characteristic(nordic(1), nordic(3), ['write'], 'in'),
  ],
  microchip: [
    characteristic(MICROCHIP, '49535343-1e4d-4bd9-ba61-23c647249616', ['write', 'indicate'], 'out'),
    characteristic(MICROCHIP, '49535343-8841-43f4-a8d4-ecbe34729bb3', ['write'], 'in'),
  ],
  bluno: [
    characteristic(short('dfb0'), short('dfb2'), ['write', 'notify']),
    characteristic(short('dfb0'), short('dfb1'), ['write', 'quickWrite', 'notify'], 'in out'),
  ],
};

export const LAYOUTS = {
  ...SERIAL_MODULE_LAYOUTS,
  heartRateStrap: [deviceName, characteristic(short('180d'), short('2a37'), ['notify'])],
  configurationOnly: [characteristic(short('ffe0'), short('ffe2'), ['write', 'notify'])],
};
