import {defineConfig} from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../contract/openapi.json',
  output: 'generated',
  logs: {file: false, level: 'warn'},
  plugins: [
    {name: '@hey-api/client-axios', throwOnError: true},
    {name: 'zod', requests: false, dates: {offset: true}},
    {name: '@hey-api/sdk', validator: {response: 'zod'}},
    '@tanstack/react-query',
  ],
});
