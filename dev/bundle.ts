import { buildBytecode, PHONE_PLATFORMS } from './bytecode';

async function main() {
  for (const platform of PHONE_PLATFORMS) {
    console.log(`Bundling for ${platform}…`);
    const megabytes = (await buildBytecode(platform)) / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
