#!/usr/bin/env bash
# Runs a command in a network namespace that has only loopback, because baresip binds its RTP ports
# on every interface. PostgreSQL is reached through a Unix socket, which needs no network.
set -euo pipefail

database_url=${DATABASE_URL:-postgres://postgres:postgres@localhost:5432/postgres}
database_host=$(node -p 'new URL(process.argv[1]).hostname' "$database_url")
database_port=$(node -p 'new URL(process.argv[1]).port || "5432"' "$database_url")

socket_directory=$(mktemp --directory)
socat "UNIX-LISTEN:$socket_directory/.s.PGSQL.$database_port,fork,backlog=64" \
  "TCP:$database_host:$database_port,nodelay" &
socat_pid=$!
trap 'kill "$socat_pid"; rm -rf "$socket_directory"' EXIT

# node-postgres prefers the host parameter to the URL's host.
if [[ $database_url == *\?* ]]; then separator='&'; else separator='?'; fi
export DATABASE_URL="$database_url${separator}host=$socket_directory"

# A user namespace provides the capability that is missing without root.
unshare_options=(--net)
unshare --net true 2>/dev/null || unshare_options+=(--map-root-user)
unshare "${unshare_options[@]}" sh -c 'ip link set lo up && exec "$@"' sh "$@"
