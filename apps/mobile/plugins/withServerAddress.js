const NAME = 'EXPO_PUBLIC_API_URL';

function faultIn(address, { dev }) {
  // Gradle and Xcode bundle with this command. A plain `expo export` only checks the code, and needs no server.
  const isRelease = !dev && process.argv.includes('export:embed');
  if (!address) return isRelease ? 'is not set' : undefined;
  if (!/^https?:\/\//i.test(address) || !URL.canParse(address))
    return `is "${address}", which is no web address`;
  const { href, origin, protocol } = new URL(address);
  if (href !== `${origin}/`) return 'must hold only a host and a port, with no path, query or password';
  if (isRelease && protocol !== 'https:')
    return `is "${address}", but phones refuse plain HTTP in a release build`;
  return undefined;
}

/** For Metro, which alone knows a phone's bundle from the web's: refuses one that could not reach its server. */
module.exports = (config) => {
  const address = process.env[NAME]?.trim() ?? '';
  const getTransformOptions = async (entries, options, ...rest) => {
    const fault = ['ios', 'android'].includes(options.platform) && faultIn(address, options);
    if (fault) {
      throw new Error(
        `${NAME} ${fault}. Set it to your server's address, such as https://farm.example.org, in apps/mobile/.env. See docs/phone.md.`,
      );
    }
    return config.transformer.getTransformOptions(entries, options, ...rest);
  };
  return { ...config, transformer: { ...config.transformer, getTransformOptions } };
};
