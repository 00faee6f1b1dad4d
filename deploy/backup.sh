#!/bin/sh
# Adds a dated backup of the database, the files and the configuration. Run it as root.
set -eu
cd /

BACKUP_ROOT=/var/backups/foyer
KEPT_DAY_COUNT=14
BACKUP_NAME=$(date -u +%Y-%m-%dT%H%M%SZ)
PARTIAL_BACKUP=$BACKUP_ROOT/$BACKUP_NAME.partial

# Failed runs would otherwise fill the disk.
trap 'rm -rf "$PARTIAL_BACKUP"' EXIT
install -d -m 700 "$BACKUP_ROOT" "$PARTIAL_BACKUP"

# The dump comes first, so that the archive has every file that it refers to.
runuser -u postgres -- pg_dump --format custom foyer > "$PARTIAL_BACKUP/database.dump"
# Status 1 means that a file changed meanwhile.
tar -cf "$PARTIAL_BACKUP/files.tar" -C /var/lib/foyer . || [ $? -eq 1 ]
cp /etc/foyer.env "$PARTIAL_BACKUP/"

mv -T "$PARTIAL_BACKUP" "$BACKUP_ROOT/$BACKUP_NAME"
ln -sfn "$BACKUP_NAME" "$BACKUP_ROOT/latest"
find "$BACKUP_ROOT" -mindepth 1 -maxdepth 1 -type d -mmin +$((KEPT_DAY_COUNT * 24 * 60)) -exec rm -r {} +
