#!/bin/bash
# Xcode build phase: lets Sentry symbolicate native crashes.
set -e

if [[ -n "$SENTRY_AUTH_TOKEN" ]]; then
  /bin/bash "$PROJECT_DIR/../node_modules/@sentry/react-native/scripts/sentry-xcode-debug-files.sh"
fi
