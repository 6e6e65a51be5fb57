#!/bin/bash
# Xcode build phase: embeds the release bundle. Debug builds load dev/index.js from Metro and embed nothing.
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
fi
if [[ -z "$SENTRY_AUTH_TOKEN" ]]; then
  export SENTRY_DISABLE_AUTO_UPLOAD=true
fi

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

/bin/bash "$PROJECT_ROOT/node_modules/@sentry/react-native/scripts/sentry-xcode.sh"
