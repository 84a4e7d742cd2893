import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    // Each session has its own client, so there is no global one to fall back on.
    { name: '@hey-api/sdk', client: false },
    { name: 'zod', requests: false, responses: false },
  ],
});
