#!/bin/sh
# Replaces the database with a backup's, and adds its files to the storage. Run it as root.
set -eu

BACKUP=$(realpath -e "${1:?Usage: foyer-restore <backup directory>}")
cd /

# Nothing is replaced until the whole backup has been read.
runuser -u postgres -- dropdb --if-exists foyer_restored
runuser -u postgres -- createdb --owner foyer --template template0 --encoding UTF8 foyer_restored
runuser -u postgres -- pg_restore --exit-on-error -d foyer_restored < "$BACKUP/database.dump"
runuser -u postgres -- vacuumdb --quiet --analyze-only foyer_restored
tar -xf "$BACKUP/files.tar" -C /var/lib/foyer

systemctl stop foyer-api
# --force closes other connections, such as an open psql.
runuser -u postgres -- dropdb --if-exists --force foyer
runuser -u postgres -- psql --quiet -c 'alter database foyer_restored rename to foyer'
systemctl start foyer-api
echo "Restored $BACKUP"
