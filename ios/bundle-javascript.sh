#!/bin/bash
# The Xcode build phase that bundles the JavaScript. with-environment.sh sets NODE_BINARY.
set -euo pipefail

cd "$PROJECT_DIR/.."

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" --import tsx scripts/checkReleaseConfiguration.ts
  if [[ "$PLATFORM_NAME" == iphoneos ]] && ! grep -q RNMLKitTextRecognition ios/Podfile.lock; then
    echo "error: The installed pods exclude ML Kit. Run 'npm run ios:pods' before a release build." >&2
    exit 1
  fi
fi

# The Expo CLI bundles the app, because metro.config.js extends Expo's configuration.
export CLI_PATH="$PWD/node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed
export ENTRY_FILE="$PWD/index.js"

# With a source map, hermesc omits its debug information from the bytecode.
export SOURCEMAP_FILE="$PWD/build/main.jsbundle.map"

node_modules/react-native/scripts/react-native-xcode.sh
