#!/bin/sh
# Crash reports are optional: they start when GoogleService-Info.plist lies beside the Podfile.
set -eu

configuration="$SRCROOT/GoogleService-Info.plist"
bundled="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ ! -f "$configuration" ]; then
  rm -f "$bundled"
  echo "note: No GoogleService-Info.plist, so this build sends no crash reports."
  exit 0
fi

cp "$configuration" "$bundled"
if [ "$CONFIGURATION" != Debug ]; then
  "$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$configuration"
fi
