// orval calls Node 22 built-ins such as Map.groupBy, which Node 20 lacks.
require('core-js/stable');

module.exports = {
  varco: {
    input: './server/openapi.json',
    output: {
      target: './src/api/generated/client.ts',
      schemas: './src/api/generated/model',
      client: 'axios',
      httpClient: 'axios',
      clean: true,
      formatter: 'prettier',
      // Names the client factory getVarcoApi(axiosInstance).
      override: {title: () => 'VarcoApi'},
    },
  },
};
