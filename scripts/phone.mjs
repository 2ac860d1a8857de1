import { networkInterfaces } from 'node:os';
import { EXPO_ENV, install, launch, launchServer, MOBILE } from './steps.mjs';

const lan = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
if (!lan) {
  console.error('This computer is on no network that a phone could reach.');
  process.exit(1);
}
const address = process.env.EXPO_PUBLIC_API_URL ?? `http://${lan.address}:${process.env.PORT ?? 3000}`;

install();
console.log(
  `Anyone on this network can sign in at ${address} with the code 000000. Data is in ./data-phone.`,
);
launchServer(['--open-stand-in'], { HOST: '0.0.0.0', DATA_DIR: './data-phone' });
launch('expo', ['start'], { cwd: MOBILE, env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: address } });
