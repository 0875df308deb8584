#!/bin/sh
# Installs the named Debian packages, unless all of them are there. Needs root.
set -eu

for package in "$@"; do
  if ! dpkg-query --show --showformat='${Status}' "$package" 2>/dev/null | grep -q 'ok installed'; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive exec apt-get install -qq --no-install-recommends "$@"
  fi
done
