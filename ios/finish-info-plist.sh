#!/bin/bash
# A build phase: adds to the built app's Info.plist what the source one can't say.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$("$NODE_BINARY" -p 'require(process.argv[1]).version' "$SRCROOT/../package.json")
plutil -replace CFBundleShortVersionString -string "$version" "$plist"
plutil -replace CFBundleVersion -string "$version" "$plist"

# Plain HTTP, for Metro and the dev server.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist"
fi
