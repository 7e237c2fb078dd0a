#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL cluster on loopback.
set -euo pipefail

if [ $# -eq 0 ]; then
	echo "Usage: $0 <command> [argument…]" >&2
	exit 2
fi

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
if [ ! -x "$bin/initdb" ]; then
	echo 'PostgreSQL is not installed. On Debian: apt-get install postgresql' >&2
	exit 1
fi

# Not under TMPDIR, which the postgres user may be unable to enter.
cluster=$(mktemp -d /tmp/postgres.XXXXXX)
as_owner=()
if [ "$(id -u)" -eq 0 ]; then
	# PostgreSQL refuses to run as root.
	as_owner=(setpriv --reuid postgres --regid postgres --init-groups)
	chown postgres "$cluster"
fi
pg() { (cd "$cluster" && "${as_owner[@]}" "$bin/$1" --pgdata data "${@:2}" >/dev/null); }

stop() {
	if [ -f "$cluster/data/postmaster.pid" ]; then pg pg_ctl stop --mode immediate || true; fi
	rm -rf "$cluster"
}
trap stop EXIT

port=$(node -e "
	const probe = require('node:net').createServer().listen(0, '127.0.0.1', () => {
		process.stdout.write(String(probe.address().port));
		probe.close();
	});
")
password=$(node -p "require('node:crypto').randomUUID()")

install -m 644 <(echo "$password") "$cluster/password"
pg initdb --username test --pwfile password --auth scram-sha-256 --encoding UTF8 --no-locale --no-sync
if ! pg pg_ctl start --wait --log log \
	--options "-p $port -c listen_addresses=127.0.0.1 -c unix_socket_directories=''"; then
	cat "$cluster/log" >&2
	exit 1
fi

TEST_DATABASE_URL="postgres://test:$password@127.0.0.1:$port/postgres" "$@"
