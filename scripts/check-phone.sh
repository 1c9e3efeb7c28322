#!/usr/bin/env bash
# Runs the steps of a release build that need neither Xcode nor the Android SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

MAX_BYTECODE_BYTES=5000000
output_directory=build/phone
hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc
[ "$(uname)" = Darwin ] && hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc

mkdir -p "$output_directory"
npx react-native config >"$output_directory/autolinking.json"
node node_modules/react-native/scripts/generate-codegen-artifacts.js \
  --path . --targetPlatform all --outputPath "$output_directory/codegen" >"$output_directory/codegen.log"

for platform in android ios; do
  bundle="$output_directory/$platform.js"
  npx react-native bundle --platform "$platform" --entry-file index.js --dev false --minify false --reset-cache \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" --assets-dest "$output_directory/$platform"
  if grep -qF "\"$(pwd -P)/dev/" "$bundle.map"; then
    echo "The $platform bundle contains a module from dev/; see $bundle.map" >&2
    exit 1
  fi

  "$hermesc" -w -emit-binary -O -output-source-map -out "$bundle.hbc" "$bundle"
  byte_count=$(wc -c <"$bundle.hbc")
  echo "$platform bytecode: $byte_count bytes"
  if ((byte_count > MAX_BYTECODE_BYTES)); then
    echo "The $platform bytecode exceeds $MAX_BYTECODE_BYTES bytes" >&2
    exit 1
  fi
done
