#!/bin/sh
# Fails a release build whose environment is incomplete. See docs/device-builds.md.
[ "$CONFIGURATION" = Release ] || exit 0

case "$API_BASE_URL" in
  https://*) ;;
  *)
    echo "error: API_BASE_URL must use HTTPS in a release build" >&2
    exit 1
    ;;
esac

if [ -z "$LINK_HOST" ]; then
  echo "error: LINK_HOST must be set for a release build" >&2
  exit 1
fi
