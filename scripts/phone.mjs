// The server and Expo's dev server, for a phone on the same network. Arguments go to `expo start`.
import { networkInterfaces } from 'node:os';
import { EXPO_ENV, install, launch, launchServer, MOBILE } from './steps.mjs';

const lan = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const host = process.env.PHONE_HOST || lan?.address;
if (!host) {
  console.error('This computer is on no network that a phone could reach.');
  process.exit(1);
}
const address = `http://${host}:${process.env.PORT || 3000}`;

install();
console.log(
  `Anyone on this network can sign in at ${address} with the code 000000. Data is in ./data-phone.`,
);
// That open sign-in must never stand in front of a real database, whatever the shell has set.
const STAND_INS = { NODE_ENV: '', DATABASE_URL: '', SMTP_URL: '', MAIL_FROM: '', DATA_DIR: './data-phone' };
launchServer(['--open-stand-in'], { ...STAND_INS, HOST: '0.0.0.0' });
launch('expo', ['start', ...process.argv.slice(2)], {
  cwd: MOBILE,
  env: {
    ...EXPO_ENV,
    NODE_ENV: 'development',
    EXPO_PUBLIC_API_URL: address,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  },
});
