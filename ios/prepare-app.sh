#!/bin/sh
# A build phase of the app, run with Xcode's build settings in the environment.
set -eu
cd "$SRCROOT/.."

"$NODE_BINARY" --import tsx scripts/checkPhoneInputs.ts "$ENVFILE" "$CONFIGURATION"

bundled_map="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/map"
rm -rf "$bundled_map"
if [ -d map/dist/map ]; then
  cp -RL map/dist/map "$bundled_map"
fi

# Metro and a development server speak plain HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
