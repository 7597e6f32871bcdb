#!/bin/sh
# An Xcode build phase. Without it, react-native-config would fall back to the development address.
[ "$CONFIGURATION" = Release ] || exit 0
env_file="${ENVFILE:-.env.production}"
cd "$SRCROOT/.." || exit 1
if ! grep -Eqs "^(export +)?API_URL *= *[\"']?https://." "$env_file"; then
  echo "error: API_URL in $env_file must be an https:// address for a release build" >&2
  exit 1
fi
