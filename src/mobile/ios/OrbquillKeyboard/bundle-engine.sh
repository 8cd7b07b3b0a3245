#!/bin/bash
# An Xcode build phase: builds the keyboard script, then copies it and the lexicons into the
# extension.
set -eo pipefail

readonly REPOSITORY_DIRECTORY="$SRCROOT/../../.."
readonly OUTPUT_DIRECTORY="${TARGET_BUILD_DIR:?}/${UNLOCALIZED_RESOURCES_FOLDER_PATH:?}/Engine"

# These set NODE_BINARY. React Native's own loader needs settings that only the app target has.
source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

cd "$REPOSITORY_DIRECTORY"
PATH="$(dirname "$NODE_BINARY"):$PATH" npm run build:keyboard

rm -rf "$OUTPUT_DIRECTORY"
mkdir -p "$OUTPUT_DIRECTORY"
cp src/keyboard/dist/keyboard.js src/keyboard/resources/* "$OUTPUT_DIRECTORY"
