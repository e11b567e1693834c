export default {
  input: './server/openapi.json',
  output: 'app/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // No global client: each signed-in account passes its own.
    { name: '@hey-api/sdk', client: false },
  ],
};
