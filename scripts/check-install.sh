#!/usr/bin/env bash
# Installs the package as a user would, from its tarball and from the committed HEAD, and runs it.
set -euo pipefail

name=salary-budget-planner
checkout=$(cd "$(dirname "$0")/.." && pwd)
scratch=$(mktemp -d)
server=

stop_server() {
	if [ -n "$server" ]; then kill "$server" 2>/dev/null && wait "$server" || true; fi
	server=
}
trap 'stop_server; rm -rf "$scratch"' EXIT

fail() {
	echo "Install check failed: $1" >&2
	exit 1
}

# Prints the body, and fails on any status but 2xx.
get() {
	node -e '
		fetch(process.argv[1]).then(async (reply) => {
			process.stdout.write(Buffer.from(await reply.arrayBuffer()));
			process.exitCode = reply.ok ? 0 : 1;
		});
	' "$1"
}

check() {
	local from=$1 source=$2 url= page script wasm
	local project="$scratch/$from/project" home="$scratch/$from/home" log="$scratch/$from/log"
	local package="$project/node_modules/$name"
	mkdir -p "$project" "$home"
	cd "$project"
	echo '{ "private": true }' >package.json
	npm install --no-audit --no-fund --loglevel error "$source"

	touch "$log" "$log.started"
	env -i PATH="$PATH" HOME="$home" PORT=0 "node_modules/.bin/$name" >"$log" 2>&1 &
	server=$!
	for _ in $(seq 150); do
		url=$(grep -o -m 1 'http://[^ ]*' "$log") && break
		kill -0 "$server" 2>/dev/null || break
		sleep 0.2
	done
	[ -n "$url" ] || fail "$from: the command did not start. $(cat "$log")"

	[ "$(get "$url/health")" = '{"status":"ok"}' ] || fail "$from: /health is not ok"
	page=$(get "$url/") || fail "$from: the page is not served"
	[ "$(get "$url/sign-in")" = "$page" ] || fail "$from: /sign-in is not the page"
	script=$(grep -o '/_expo/[^"]*\.js' <<<"$page" | tail -n 1) || fail "$from: the page has no script"
	get "$url$script" >/dev/null || fail "$from: $script is not served"
	# Expo exports it under a folder named node_modules, which packing could leave out.
	wasm=$(cd "$package/dist/web" && find . -name '*.wasm' -print -quit)
	[ -n "$wasm" ] && get "$url${wasm#.}" >/dev/null || fail "$from: SQLite's wasm is not served"
	stop_server

	[ -n "$(find "$home" -name accounts.sqlite)" ] || fail "$from: no database in the home folder"
	[ -z "$(find "$project" -newer "$log.started")" ] || fail "$from: it wrote where it is installed"
	echo "Installed from the $from: ok"
}

(cd "$checkout" && npm pack --loglevel error --pack-destination "$scratch")
check tarball "$scratch/$name"-*.tgz
check repository "git+file://$checkout#$(git -C "$checkout" rev-parse HEAD)"
