#!/bin/sh
# Metro and the Firebase emulators speak plain HTTP on the local network.
# Xcode runs this on the built Info.plist, so that only a debug build may reach them.
set -eu

[ "$CONFIGURATION" = Debug ] || exit 0

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist"
plutil -replace NSLocalNetworkUsageDescription \
  -string 'This debug build loads its code and its data from your computer.' "$plist"
