#!/bin/sh
# Stops a release build that would ship a placeholder or talk in the clear.
set -eu
[ "$CONFIGURATION" = Debug ] && exit 0

status=0
refuse() {
  echo "error: $1 in Settings.xcconfig $2." >&2
  status=1
}

check() {
  if ! printf '%s\n' "$2" | grep -Eq "$3"; then
    refuse "$1" "must be $4, not '$2'"
  elif printf '%s\n' "$2" | grep -Eiq '(//|@|\.)example([./:]|$)'; then
    refuse "$1" "is still the placeholder '$2'"
  fi
}

https='https://[^/[:space:]]+'
check APP_BUNDLE_ID "${APP_BUNDLE_ID:-}" '^[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$' 'a bundle id'
check SERVER_ADDRESS "${SERVER_ADDRESS:-}" "^$https" 'an HTTPS address'
check TERMS_ADDRESS "${TERMS_ADDRESS:-}" "^$https" 'an HTTPS address'
check PRIVACY_ADDRESS "${PRIVACY_ADDRESS:-}" "^$https" 'an HTTPS address'
check REPORT_ADDRESS "${REPORT_ADDRESS:-}" "^($https|mailto:.+@.+)" 'an HTTPS or mailto: address'
exit $status
