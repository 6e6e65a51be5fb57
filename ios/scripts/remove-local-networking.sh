#!/bin/bash
# Xcode build phase: only debug builds, which reach Metro and the emulators, may use cleartext HTTP.
set -e

if [[ "$CONFIGURATION" != *Debug* ]]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
