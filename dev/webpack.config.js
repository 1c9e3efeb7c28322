const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const waitOn = require('wait-on');
const webpack = require('webpack');

const rootDirectory = path.resolve(__dirname, '..');

// Packages that publish JSX, worklets or untranspiled sources.
const TRANSPILED_PACKAGES = [
  '@gorhom',
  'react-native-css-interop',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-root-siblings',
  'react-native-root-toast',
  'react-native-worklets',
];

const babelLoader = {
  loader: 'babel-loader',
  options: {
    cwd: rootDirectory,
    configFile: false,
    presets: [
      // webpack needs the ES module syntax intact.
      [
        'module:@react-native/babel-preset',
        {disableImportExportTransform: true},
      ],
      'nativewind/babel',
    ],
    sourceType: 'unambiguous',
  },
};

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8080);
const API_PORT = Number(process.env.API_PORT ?? 8000);

// The end-to-end tests get one build, with neither source maps nor the reload client.
const isE2e = process.env.E2E === '1';

/** Holds every request, and the printed address, until the API has imported its catalog. */
function addApiWait(middlewares) {
  const apiReady = waitOn({resources: [`tcp:127.0.0.1:${API_PORT}`]});
  apiReady.then(() => console.log(`Preview: http://127.0.0.1:${PREVIEW_PORT}`));
  return [
    (request, response, next) => apiReady.then(() => next()),
    ...middlewares,
  ];
}

module.exports = {
  mode: 'development',
  context: rootDirectory,
  entry: './dev/preview/index.tsx',
  output: {path: path.join(rootDirectory, 'build/preview'), publicPath: '/'},
  devtool: isE2e ? false : 'cheap-module-source-map',
  watchOptions: {ignored: isE2e ? /./ : /node_modules/},
  cache: {
    type: 'filesystem',
    name: isE2e ? 'e2e' : 'preview',
    idleTimeoutForInitialStore: 0,
    buildDependencies: {config: [__filename]},
  },
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  // react-native-svg requires this module only with react-native-web older than 0.21.4.
  ignoreWarnings: [/@react-native\/assets-registry/],
  resolve: {
    alias: {
      '@': path.join(rootDirectory, 'src'),
      'react-native$': 'react-native-web',
    },
    // The UI libraries ship their browser implementations as .web.js files.
    extensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
  },
  module: {
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {test: /\.tsx?$/, exclude: /node_modules/, use: babelLoader},
      {
        test: /\.[jt]sx?$/,
        include: TRANSPILED_PACKAGES.map(name =>
          path.join(rootDirectory, 'node_modules', name),
        ),
        use: babelLoader,
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
      {test: /\.(otf|png)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/preview/index.html'}),
    new webpack.DefinePlugin({
      __DEV__: true,
      global: 'globalThis',
      'process.env.JEST_WORKER_ID': undefined,
    }),
  ],
  devServer: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    static: false,
    compress: false,
    hot: false,
    client: !isE2e && {
      logging: 'warn',
      overlay: {errors: true, warnings: false, runtimeErrors: false},
    },
    liveReload: !isE2e,
    // Whatever webpack does not serve goes to the API, so the preview has a single origin.
    proxy: [{context: () => true, target: `http://127.0.0.1:${API_PORT}`}],
    setupMiddlewares: addApiWait,
  },
};
