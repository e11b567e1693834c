export default {
  input: './server/openapi.json',
  // A running Metro loses track of a directory that is deleted and made again.
  output: { path: 'app/api/generated', clean: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // No global client: each signed-in account passes its own.
    { name: '@hey-api/sdk', client: false },
  ],
};
